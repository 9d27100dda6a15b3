import type { FastifyRequest } from 'fastify';
import { ApiError, createSizeLimitError } from '@/server/http/api-error';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 16 * 1024;

/**
 * The parts of a form with one file, by name and in any order: a `Buffer` for the file, and the
 * value of each other field. `fileDescription` is the subject of the size limit's message.
 */
export async function readMultipart(
  request: FastifyRequest,
  fileDescription: string,
  maxFileBytes: number,
): Promise<Record<string, unknown>> {
  if (
    Number(request.headers['content-length']) >
    maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES
  ) {
    throw createSizeLimitError(fileDescription, maxFileBytes);
  }
  const limits = {
    files: 1,
    fileSize: maxFileBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits })) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? createSizeLimitError(fileDescription, maxFileBytes)
      : new ApiError(
          'invalid',
          `The body must be complete multipart/form-data with one file and at most ${MAX_FIELD_COUNT} fields.`,
        );
  }
  return Object.fromEntries(entries);
}
