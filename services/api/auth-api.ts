import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { userSchema } from '@/domain/records/user';
import type { LoginResponse } from '@/domain/sync/protocol';
import { parseReply } from '@/services/api/parse-reply';

const AUTH_REQUEST = { timeout: 20_000 };

const loginReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
const logoutReplySchema = z.union([z.literal(''), z.object({})]);

export type Revocation = { readonly refreshToken: string; readonly pushToken?: string };

export async function requestTokens(
  api: AxiosInstance,
  path: '/auth/login' | '/auth/refresh' | '/auth/reset-password',
  body: Readonly<Record<string, string>>,
): Promise<LoginResponse> {
  return parseReply(loginReplySchema, await api.post(path, body, AUTH_REQUEST));
}

export async function revokeTokens(api: AxiosInstance, revocation: Revocation): Promise<void> {
  parseReply(logoutReplySchema, await api.post('/auth/logout', revocation, AUTH_REQUEST));
}
