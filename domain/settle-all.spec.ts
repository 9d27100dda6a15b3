import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { settleAll } from '@/domain/settle-all';

it('resolves to the values in order', async () => {
  expect(await settleAll([setImmediate('first'), Promise.resolve(2)])).toEqual(['first', 2]);
});

it('rejects only after the other promises have settled', async () => {
  const onFinished = vi.fn();

  await expect(
    settleAll([Promise.reject(new Error('failed')), setImmediate().then(onFinished)]),
  ).rejects.toThrow('failed');

  expect(onFinished).toHaveBeenCalled();
});
