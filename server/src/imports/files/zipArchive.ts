import { crc32 } from 'node:zlib';

import { BYTES_PER_MEGABYTE, type ImportFile } from '@bellpack/domain/imports/importUpload';
import { type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';

import { assertWithinLimit, MAX_UNZIPPED_BYTES } from '../limits';
import { FatalImportError } from '../problemLog';

const SYSTEM_FILE_PATTERN = /(^|[/\\])(__MACOSX[/\\]|\.[^./\\]|~\$|thumbs\.db$|desktop\.ini$)/i;
const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';
const DIRECTORY_HEADER_CHECKSUM_OFFSET = 16;
const MIN_END_RECORD_LENGTH = 22;

function isZipArchive({ bytes }: ImportFile): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 0x03 || bytes[2] === 0x05);
}

/** Returns the last segment of `path` without its extension. */
export function getFileStem(path: string): string {
  return path.replace(/^.*[/\\]/, '').replace(/\.[^.]*$/, '');
}

function unzipEntries(archive: ImportFile, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(archive.bytes, { filter });
  } catch {
    throw createDamagedFileError(archive);
  }
}

export function createDamagedFileError(archive: ImportFile): FatalImportError {
  return new FatalImportError(
    { file: archive.name },
    {
      en: 'This file is damaged or protected by a password. Save it again without a password.',
      es: 'Este archivo está dañado o protegido con contraseña. Vuelve a guardarlo sin contraseña.',
    },
  );
}

/** Returns the CRC-32 values of the central directory, which fflate neither verifies nor reports. */
function listChecksums({ bytes }: ImportFile, entryCount: number): Set<number> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums = new Set<number>();
  let headerOffset = buffer.length - MIN_END_RECORD_LENGTH;
  for (let index = 0; index < entryCount; index += 1) {
    headerOffset = buffer.lastIndexOf(DIRECTORY_HEADER_SIGNATURE, headerOffset - 1);
    if (headerOffset < 0) break;
    checksums.add(buffer.readUInt32LE(headerOffset + DIRECTORY_HEADER_CHECKSUM_OFFSET));
  }
  return checksums;
}

/** Reads the central directory and inflates nothing. */
function listEntries(archive: ImportFile): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(archive, (entry) => {
    entries.push(entry);
    return false;
  });
  assertWithinLimit('archiveEntries', entries.length, { file: archive.name });
  return entries;
}

export function isWorkbook(file: ImportFile): boolean {
  return isZipArchive(file) && listEntries(file).some((entry) => entry.name === 'xl/workbook.xml');
}

/** Extracts the archives of one import. Their total declared size is checked before each is inflated. */
export class ArchiveExtractor {
  private unzippedByteCount = 0;

  /** Throws FatalImportError once the import's total exceeds MAX_UNZIPPED_BYTES. */
  addUnzippedBytes(archive: ImportFile, byteCount: number): void {
    this.unzippedByteCount += byteCount;
    if (this.unzippedByteCount <= MAX_UNZIPPED_BYTES) return;
    const megabytes = MAX_UNZIPPED_BYTES / BYTES_PER_MEGABYTE;
    throw new FatalImportError(
      { file: archive.name },
      {
        en: `Unzipped, this is over the limit of ${megabytes} MB. Import a smaller part.`,
        es: `Al descomprimirlo se supera el límite de ${megabytes} MB. Importa una parte más pequeña.`,
      },
    );
  }

  /** Returns the files whose path matches `pathPattern`, without directories and operating system files. */
  extractFiles(archive: ImportFile, pathPattern: RegExp): ImportFile[] {
    const isSelected = ({ name }: UnzipFileInfo): boolean =>
      pathPattern.test(name) && !name.endsWith('/') && !SYSTEM_FILE_PATTERN.test(name);

    const entries = listEntries(archive);
    for (const entry of entries.filter(isSelected)) {
      this.addUnzippedBytes(archive, Math.max(entry.originalSize, entry.size));
    }
    const checksums = listChecksums(archive, entries.length);
    return Object.entries(unzipEntries(archive, isSelected)).map(([name, bytes]) => {
      if (!checksums.has(crc32(bytes))) throw createDamagedFileError(archive);
      return { name, bytes };
    });
  }

  /** Replaces each zip in `files` with its files that match `pathPattern`. A workbook stays one file. */
  expandArchives(files: readonly ImportFile[], pathPattern: RegExp): ImportFile[] {
    return files.flatMap((file) => {
      if (!isZipArchive(file) || isWorkbook(file)) return [file];
      const extractedFiles = this.extractFiles(file, pathPattern);
      if (extractedFiles.length > 0) return extractedFiles;
      throw new FatalImportError(
        { file: file.name },
        {
          en: 'This file holds nothing that can be imported here. Save sheets as CSV UTF-8 or XLSX, and photos as JPEG or PNG.',
          es: 'Este archivo no contiene nada que se pueda importar aquí. Guarda las hojas como CSV UTF-8 o XLSX y las fotos como JPEG o PNG.',
        },
      );
    });
  }
}
