import { z } from 'zod';

const errorBodySchema = z.object({ error: z.string(), message: z.string().optional() });

type HttpFailure = { readonly status: number; readonly body: unknown };

/** A failed API call. `unreachable` covers no reply, a timeout and a reply from a captive portal. */
export class ApiError extends Error {
  readonly kind: 'unreachable' | 'http';
  readonly status: number | null;
  /** The `error` of the response body. Null when the reply did not come from our server. */
  readonly code: string | null;
  readonly body: unknown;

  constructor(message: string, failure?: HttpFailure) {
    const errorBody = errorBodySchema.safeParse(failure?.body).data;
    super(errorBody?.message ?? message);
    this.name = 'ApiError';
    this.kind = failure ? 'http' : 'unreachable';
    this.status = failure?.status ?? null;
    this.code = errorBody?.error ?? null;
    this.body = failure?.body;
  }
}
