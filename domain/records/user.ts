import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  identifierSchema,
  requiredTextSchema,
} from '@/domain/records/fields';

export const ROLES = ['surveyor', 'installer', 'coordinator', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((email) => z.regexes.html5Email.test(email), { error: 'invalid_email' });

export const userSchema = baseRecordSchema.extend({
  name: requiredTextSchema,
  /** Null in the copies that go to anyone but the user and admins. */
  email: allowNull(emailSchema),
  role: z.enum(ROLES),
  authorized: z.boolean(),
  /** Null in the copies that go to anyone but the user. */
  pushToken: allowNull(identifierSchema),
});
export type User = z.infer<typeof userSchema>;

/** The user on whose behalf a read or a write runs. */
export type Actor = Pick<User, 'id' | 'orgId' | 'role'>;

export function isOfficeRole(role: Role): boolean {
  return role === 'coordinator' || role === 'admin';
}
