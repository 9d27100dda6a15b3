import { DrizzleQueryError } from 'drizzle-orm';

/** The driver's own error. Drizzle's wrapper lists the query's parameters, which may be secrets. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
