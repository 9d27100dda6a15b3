import { z } from 'zod';
import { identifierSchema, requiredTextSchema, textSchema } from '@/domain/records/fields';
import { ROLES, emailSchema } from '@/domain/records/user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
/** The number of digits in an invitation or password reset code. */
export const CODE_LENGTH = 8;

export const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH)
  .refine((password) => password.length >= MIN_PASSWORD_LENGTH, {
    error: 'password_too_short',
    params: { min: MIN_PASSWORD_LENGTH },
  });

/** A code may be typed or pasted with spaces or hyphens. */
const codeSchema = identifierSchema.transform((code) => code.replace(/[\s-]/g, ''));

export const loginSchema = z.object({ email: emailSchema, password: textSchema.min(1) });

export const refreshSchema = z.object({ refreshToken: textSchema.min(1) });

export const logoutSchema = refreshSchema.extend({ pushToken: textSchema.nullish() });

export const inviteSchema = z.object({
  email: emailSchema,
  name: requiredTextSchema.trim(),
  role: z.enum(ROLES),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: textSchema.min(1),
  newPassword: passwordSchema,
});
