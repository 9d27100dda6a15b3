import { QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connectQueryClient, createQueryClient } from '@/store/query-client';
import { createFakeOrg } from '@/test/fake/fake-org';
import type { Phone } from '@/test/support/phone';
import { buildAssetItem, buildViolationItem } from '@/test/support/push-items';

function observeAssetCount(phone: Phone, afterRead?: () => Promise<void>) {
  const queryClient = createQueryClient();
  onTestFinished(connectQueryClient(queryClient, phone.session));
  const queryFn = vi.fn(async () => (await phone.listRecords('asset').finally(afterRead)).length);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['assetCount'],
    queryFn,
    meta: { topics: ['asset'] },
  });
  onTestFinished(observer.subscribe(() => undefined));
  const waitForResult = () =>
    new Promise((resolve) => {
      const resolveIfIdle = ({ isFetching, data }) =>
        !isFetching && data !== undefined && resolve(data);
      observer.subscribe(resolveIfIdle);
      resolveIfIdle(observer.getCurrentResult());
    });
  return { queryFn, waitForResult };
}

it('refetches a query when its entity changes, and only then', async () => {
  const { phone, siteId } = await createFakeOrg();
  const { queryFn, waitForResult } = observeAssetCount(phone);
  await waitForResult();

  await phone.store.save([buildViolationItem(siteId)]);
  await phone.store.save([buildAssetItem(siteId)]);

  expect(await waitForResult()).toBe(1);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('restarts a first fetch that read the database before the change', async () => {
  const { phone, siteId } = await createFakeOrg();
  let saving: Promise<void>;

  const { waitForResult } = observeAssetCount(
    phone,
    () => (saving ??= phone.store.save([buildAssetItem(siteId)])),
  );

  expect(await waitForResult()).toBe(1);
});

it('does not refetch for every page of a large pull', async () => {
  const { phone, siteId, pushFromOffice } = await createFakeOrg();
  await pushFromOffice(...Array.from({ length: 12_000 }, () => buildAssetItem(siteId)));
  const { queryFn, waitForResult } = observeAssetCount(phone);

  await phone.sync();

  expect(await waitForResult()).toBe(12_000);
  // On mount, after the first page, and at the end.
  expect(queryFn).toHaveBeenCalledTimes(3);
});
