import type { MessageCatalog } from './messageCatalog';

export const holidayMessages = {
  unknownCountry: (countryCode: string) => ({
    en: `“${countryCode}” is not a known country code.`,
    es: `“${countryCode}” no es un código de país conocido.`,
  }),
  unknownRegion: (regionCode: string, countryCode: string) => ({
    en: `“${regionCode}” is not a known region of ${countryCode}.`,
    es: `“${regionCode}” no es una región conocida de ${countryCode}.`,
  }),
} satisfies MessageCatalog;
