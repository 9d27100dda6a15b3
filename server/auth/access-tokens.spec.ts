import { expect, it, onTestFinished, vi } from 'vitest';
import { createAccessTokens } from '@/server/auth/access-tokens';

it('refuses a token that expired after it was verified', async () => {
  const accessTokens = await createAccessTokens('s'.repeat(32));
  const token = await accessTokens.issueToken('session');
  expect(await accessTokens.readSessionId(token)).toBe('session');

  vi.setSystemTime(Date.now() + 15 * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  expect(await accessTokens.readSessionId(token)).toBeNull();
});
