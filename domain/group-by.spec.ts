import { expect, it } from 'vitest';
import { groupBy } from '@/domain/group-by';

it('groups values by key, in order of first appearance', () => {
  const groups = groupBy(['bb', 'a', 'cc'], (text) => text.length);

  expect([...groups]).toEqual([
    [2, ['bb', 'cc']],
    [1, ['a']],
  ]);
});
