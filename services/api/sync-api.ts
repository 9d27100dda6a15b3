import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { instantSchema } from '@/domain/records/fields';
import type { Changes, PullResponse, PushResponse } from '@/domain/sync/protocol';
import { parseReply } from '@/services/api/parse-reply';

const SYNC_TIMEOUT_MS = 120_000;

const pullReplySchema = z.object({
  // The server has validated each record with the schemas that the app uses.
  changes: z.custom<Changes>((changes) => typeof changes === 'object' && changes !== null),
  cursor: z.string(),
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: instantSchema,
});

const pushReplySchema = z.object({
  results: z.array(z.looseObject({ status: z.enum(['ok', 'conflict', 'rejected']) })),
  serverTime: instantSchema,
});

export async function fetchChanges(
  api: AxiosInstance,
  cursor: string | null,
): Promise<PullResponse> {
  const response = await api.get('/sync', { params: { since: cursor }, timeout: SYNC_TIMEOUT_MS });
  return parseReply(pullReplySchema, response);
}

/** Each of `serializedItems` is the JSON text of a push item. */
export async function postItems(
  api: AxiosInstance,
  serializedItems: readonly string[],
): Promise<PushResponse> {
  const response = await api.post('/sync/push', `{"items":[${serializedItems.join(',')}]}`, {
    headers: { 'Content-Type': 'application/json' },
    // The default transform would parse the whole body to check it.
    transformRequest: [],
    timeout: SYNC_TIMEOUT_MS,
  });
  return parseReply(
    pushReplySchema.refine(({ results }) => results.length === serializedItems.length),
    response,
  );
}
