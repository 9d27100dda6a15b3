import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { idSchema } from '@/domain/records/fields';
import { PHOTO_PARENT_TYPES } from '@/domain/records/photo';
import { parseInput } from '@/server/http/parse-input';
import { readMultipart } from '@/server/http/read-multipart';

const uploadSchema = z.object({
  file: z.instanceof(Buffer),
  photoId: idSchema,
  parentType: z.enum(PHOTO_PARENT_TYPES),
  parentId: idSchema,
});
export type PhotoUpload = z.infer<typeof uploadSchema>;

export async function readUpload(request: FastifyRequest): Promise<PhotoUpload> {
  return parseInput(uploadSchema, await readMultipart(request, 'A photo', MAX_PHOTO_BYTES));
}
