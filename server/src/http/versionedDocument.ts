import { gunzipSync, gzipSync } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

/** A JSON response that is built only if the request's If-None-Match differs from `version`. */
export class VersionedDocument {
  constructor(
    readonly version: string,
    readonly getCompressedJson: () => Promise<Buffer>,
  ) {}
}

/** Synchronous because the documents are small, and zlib's asynchronous calls queue behind password hashes. */
export function compressJson(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export async function sendVersionedDocument(
  request: FastifyRequest,
  reply: FastifyReply,
  document: VersionedDocument,
): Promise<FastifyReply> {
  const etag = `W/"${document.version}"`;
  if (request.headers['if-none-match'] === etag) return reply.code(304).header('etag', etag).send();

  const compressedJson = await document.getCompressedJson();
  reply.type('application/json').headers({ etag, vary: 'accept-encoding' });
  if (request.headers['accept-encoding']?.includes('gzip')) {
    return reply.header('content-encoding', 'gzip').send(compressedJson);
  }
  return reply.send(gunzipSync(compressedJson));
}
