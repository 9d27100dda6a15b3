/** Adds a leading minus to typed text, or removes the one that it has. */
export function toggleSign(text: string): string {
  const unsigned = text.replace(/^\s*[-−+]?/, '');
  return /^\s*[-−]/.test(text) ? unsigned : `-${unsigned}`;
}
