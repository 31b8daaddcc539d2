import type { ImportFile } from '@bellpack/domain/imports/importUpload';

import { FatalImportError } from '../problemLog';

/** Returns the text of a UTF-8 file without its BOM, with `\n` line endings. */
export function decodeText(file: ImportFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file.bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new FatalImportError(
      { file: file.name },
      {
        en: 'This file isn’t UTF-8 text. Save a sheet as CSV UTF-8 or XLSX, or export a calendar again as .ics.',
        es: 'Este archivo no es texto UTF-8. Guarda la hoja como CSV UTF-8 o XLSX, o vuelve a exportar el calendario como .ics.',
      },
    );
  }
}
