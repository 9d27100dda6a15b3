import type { AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError } from '@/services/api/api-error';

/** A captive portal answers any request with status 200, so only the body proves success. */
export function parseReply<Reply>(schema: z.ZodType<Reply>, response: AxiosResponse): Reply {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new ApiError(`The reply to ${response.config.url} is not a Mastline API response.`);
  }
  return result.data;
}
