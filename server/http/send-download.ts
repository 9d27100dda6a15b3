import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { buildFileName } from '@/domain/downloads/file-name';
import { MEDIA_TYPES, type FileExtension } from '@/domain/downloads/protocol';

/** A `body` that fails part-way closes the connection, so no client takes it for a whole file. */
export function sendDownload(
  reply: FastifyReply,
  nameParts: readonly string[],
  extension: FileExtension,
  body: string | AsyncIterable<string | Buffer>,
): FastifyReply {
  const charset = extension === 'csv' ? '; charset=utf-8' : '';
  return reply
    .type(MEDIA_TYPES[extension] + charset)
    .header(
      'content-disposition',
      `attachment; filename="${buildFileName(nameParts)}.${extension}"`,
    )
    .send(Readable.from(body, { objectMode: false }));
}
