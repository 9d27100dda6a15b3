import { and, eq, gt, gte, or, sql } from 'drizzle-orm';
import { offsetNow } from '@/server/database/columns';
import type { Queryable } from '@/server/database/connection';
import { rateLimitCounters as counters } from '@/server/database/schema/auth';
import { ApiError } from '@/server/http/api-error';

/** At most `maxCount` events for `key` within a window. The counters are shared by all processes. */
type RateLimit = { readonly key: string; readonly maxCount: number };

const WINDOW_SECONDS = 15 * 60;

const isWindowOpen = gt(counters.expiresAt, sql`now()`);
const remainingSeconds = sql<number>`ceil(extract(epoch from ${counters.expiresAt} - now()))::integer`;

function createRateLimitError(retryAfterSeconds: number): ApiError {
  const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  return new ApiError('too_many_requests', message, { retryAfterSeconds });
}

async function assertBelowLimits(database: Queryable, limits: readonly RateLimit[]): Promise<void> {
  const isReached = or(
    ...limits.map(({ key, maxCount }) => and(eq(counters.key, key), gte(counters.count, maxCount))),
  );
  const [reached] = await database
    .select({ remainingSeconds })
    .from(counters)
    .where(and(isWindowOpen, isReached));
  if (reached) {
    throw createRateLimitError(reached.remainingSeconds);
  }
}

/**
 * Counts one event, and throws a 429 at the first limit that it exceeds. List the narrowest limit
 * first: events refused for one account then use up nothing of a shared address's allowance.
 */
export async function countEvent(database: Queryable, limits: readonly RateLimit[]): Promise<void> {
  for (const { key, maxCount } of limits) {
    const [counter] = await database
      .insert(counters)
      .values({ key, count: 1, expiresAt: offsetNow(WINDOW_SECONDS) })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${isWindowOpen} then ${counters.count} + 1 else 1 end`,
          expiresAt: sql`case when ${isWindowOpen} then ${counters.expiresAt} else excluded.expires_at end`,
        },
      })
      .returning({ count: counters.count, remainingSeconds });
    if (counter && counter.count > maxCount) {
      throw createRateLimitError(counter.remainingSeconds);
    }
  }
}

/** Runs `verifySecret` unless a limit is reached, and counts only its failures. */
export async function limitFailures(
  database: Queryable,
  limits: readonly RateLimit[],
  verifySecret: () => Promise<boolean>,
): Promise<boolean> {
  await assertBelowLimits(database, limits);
  const isVerified = await verifySecret();
  // The second check refuses a correct guess that was sent in parallel with many wrong ones.
  await (isVerified ? assertBelowLimits(database, limits) : countEvent(database, limits));
  return isVerified;
}

/** The limits on guessing a secret of `email`. An address has room for a whole crew's mistakes. */
export function listGuessLimits(action: string, email: string, address: string): RateLimit[] {
  return [
    { key: `${action} ${email} ${address}`, maxCount: 10 },
    { key: `${action} ${email}`, maxCount: 50 },
    { key: `${action} ${address}`, maxCount: 500 },
  ];
}

/** The limits on having codes mailed to `email`. */
export function listMailLimits(action: string, email: string, address: string): RateLimit[] {
  return [
    { key: `${action} ${email}`, maxCount: 5 },
    { key: `${action} ${address}`, maxCount: 200 },
  ];
}
