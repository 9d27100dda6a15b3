import type { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  idSchema,
  instantSchema,
  optionalTextSchema,
} from '@/domain/records/fields';

export const messageSchema = baseRecordSchema.extend({
  siteId: idSchema,
  authorId: idSchema,
  text: optionalTextSchema,
  photoId: allowNull(idSchema),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;
