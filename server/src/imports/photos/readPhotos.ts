import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import pLimit from 'p-limit';

import { ApiError } from '../../http/apiError';
import { type EncodedImage, encodeImage } from '../../services/images/encodeImage';
import { groupByKey } from '../collections';
import { ArchiveExtractor, getFileStem } from '../files/zipArchive';
import type { ProblemLog } from '../problemLog';
import { cleanSingleLineText } from '../values/cleanText';

/** Formats that cannot be decoded are included, so that they are reported instead of ignored. */
const IMAGE_PATH_PATTERN = /\.(jpe?g|jfif|png|webp|heic|heif|gif|bmp|tiff?)$/i;
/** Half of libuv's threads, which password hashing also needs. */
const ENCODING_CONCURRENCY = 2;

export interface ImportedPhoto {
  fileName: string;
  studentNumber: string;
  image: EncodedImage;
}

async function readPhoto({ name, bytes }: ImportFile, problems: ProblemLog): Promise<ImportedPhoto | null> {
  try {
    return {
      fileName: name,
      studentNumber: cleanSingleLineText(getFileStem(name)),
      image: await encodeImage(bytes, 'photo'),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    problems.addWarning({ file: name }, error.localizedText);
    return null;
  }
}

/** Reads images named by student number, zipped or loose. An unreadable image is skipped with a warning. */
export async function readPhotos(
  files: readonly ImportFile[],
  problems: ProblemLog,
  reportProgress: (fraction: number) => void,
): Promise<ImportedPhoto[]> {
  const imageFiles = new ArchiveExtractor().expandArchives(files, IMAGE_PATH_PATTERN);
  let completedCount = 0;
  const results = await pLimit(ENCODING_CONCURRENCY).map(imageFiles, async (file) => {
    const photo = await readPhoto(file, problems);
    completedCount += 1;
    reportProgress(completedCount / imageFiles.length);
    return photo;
  });

  const photos = results.filter((photo) => photo !== null);
  for (const [first, second] of groupByKey(photos, (photo) => photo.studentNumber).values()) {
    if (!first || !second) continue;
    problems.addError(
      { file: second.fileName },
      {
        en: `${first.fileName} is a photo of the same student. Keep one of them.`,
        es: `${first.fileName} es una foto del mismo estudiante. Deja solo una.`,
      },
    );
  }
  return photos;
}
