/** Both arguments are in `Date.toISOString` form, which sorts by time. */
export function clampInstant(instant: string, now: string): string {
  return instant > now ? now : instant;
}
