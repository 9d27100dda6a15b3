import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';
import type {
  changePasswordSchema,
  forgotPasswordSchema,
  inviteSchema,
} from '@/domain/accounts/requests';
import { userSchema } from '@/domain/records/user';
import { ApiError } from '@/services/api/api-error';
import { parseReply } from '@/services/api/parse-reply';

export type Invitation = z.infer<typeof inviteSchema>;

/** A captive portal answers with status 200. */
function assertNoContent({ status, config }: AxiosResponse): void {
  if (status !== 204) {
    throw new ApiError(`The reply to ${config.url} has status ${status} instead of 204.`);
  }
}

/** The server writes its mail in this language. */
function buildLanguageConfig(language: string): AxiosRequestConfig {
  return { headers: { 'Accept-Language': language } };
}

export async function inviteUser(
  api: AxiosInstance,
  invitation: Invitation,
  language: string,
): Promise<void> {
  const response = await api.post('/users/invite', invitation, buildLanguageConfig(language));
  parseReply(z.object({ user: userSchema }), response);
}

export async function requestPasswordCode(
  api: AxiosInstance,
  request: z.infer<typeof forgotPasswordSchema>,
  language: string,
): Promise<void> {
  assertNoContent(await api.post('/auth/forgot-password', request, buildLanguageConfig(language)));
}

export async function changePassword(
  api: AxiosInstance,
  request: z.infer<typeof changePasswordSchema>,
): Promise<void> {
  assertNoContent(await api.post('/auth/change-password', request));
}
