import { serializeError } from '@/server/http/logging';

/** Ends a command with one readable message instead of a stack trace. */
export function exitWithError(error: unknown): never {
  const { message, code } = serializeError(error);
  console.error(message || code);
  process.exit(1);
}
