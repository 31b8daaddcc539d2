// The server stores no uploaded file, since one may hold passwords and birth dates. The app sends the files
// with each request instead, as one body: a line of JSON that lists them, followed by their bytes.
import { z } from 'zod';

import { createTextSchema } from '../models/primitives';
import { type ImportOptions, importOptionsSchema } from './importOptions';
import { decodeUtf8, encodeUtf8 } from './utf8';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_FILE_COUNT = 100;

const LINE_FEED = 0x0a;

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportUpload {
  files: ImportFile[];
  options: ImportOptions;
}

const headerSchema = z.object({
  files: z
    .array(z.object({ name: createTextSchema(1, 500), byteCount: z.int().min(0) }))
    .min(1)
    .max(MAX_IMPORT_FILE_COUNT),
  options: importOptionsSchema,
});

function countFileBytes(files: readonly ImportFile[]): number {
  return files.reduce((byteCount, file) => byteCount + file.bytes.length, 0);
}

export function encodeImportUpload({ files, options }: ImportUpload): Uint8Array {
  const header = { files: files.map(({ name, bytes }) => ({ name, byteCount: bytes.length })), options };
  const headerBytes = encodeUtf8(`${JSON.stringify(header)}\n`);
  const body = new Uint8Array(headerBytes.length + countFileBytes(files));
  let offset = 0;
  for (const bytes of [headerBytes, ...files.map((file) => file.bytes)]) {
    body.set(bytes, offset);
    offset += bytes.length;
  }
  return body;
}

function parseHeader(headerBytes: Uint8Array): z.infer<typeof headerSchema> | undefined {
  try {
    return headerSchema.parse(JSON.parse(decodeUtf8(headerBytes)));
  } catch {
    return undefined;
  }
}

/** Returns null if `body` is malformed or truncated. */
export function decodeImportUpload(body: Uint8Array): ImportUpload | null {
  let offset = body.subarray(0, BYTES_PER_MEGABYTE).indexOf(LINE_FEED) + 1;
  const header = parseHeader(body.subarray(0, offset));
  if (!header) return null;
  const files = header.files.map(({ name, byteCount }) => {
    offset += byteCount;
    return { name, bytes: body.subarray(offset - byteCount, offset) };
  });
  return offset === body.length ? { files, options: header.options } : null;
}
