/** Returns a predicate that is true for a value that it has not been given for `timeoutMs`. */
export function createRepeatFilter(timeoutMs: number): (value: string, timeMs: number) => boolean {
  const lastSeenTimesMs = new Map<string, number>();
  return (value, timeMs) => {
    const lastSeenMs = lastSeenTimesMs.get(value) ?? -Infinity;
    lastSeenTimesMs.set(value, timeMs);
    return timeMs - lastSeenMs >= timeoutMs;
  };
}
