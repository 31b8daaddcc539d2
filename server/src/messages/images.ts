import type { MessageCatalog } from './messageCatalog';

export const imageMessages = {
  unreadableImage: (maxMegapixels: number) => ({
    en: `This file is not a picture that we can read. Use a JPEG, PNG or WebP of up to ${maxMegapixels} megapixels.`,
    es: `Este archivo no es una imagen que podamos leer. Usa un JPEG, PNG o WebP de hasta ${maxMegapixels} megapíxeles.`,
  }),
} satisfies MessageCatalog;
