import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Fragment, type ReactNode } from 'react';
import { DeviceContext } from '@/context/DeviceContext';
import { SessionProvider } from '@/context/SessionContext';
import { useAuth } from '@/hooks/useAuth';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecord } from '@/hooks/useRecord';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { DeviceServices } from '@/services/device/device-services';
import { FAKE_PASSWORD, FakeBackend } from '@/test/fake/fake-backend';
import { Phone } from '@/test/support/phone';
import { buildSiteItem } from '@/test/support/push-items';

const WAIT_OPTIONS = { timeout: 30_000 };

// The query cache's garbage collection timers would keep Jest from exiting.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let backend: FakeBackend;
let phone: Phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = new Phone(backend);
  await phone.signIn(backend.insertUser('coordinator').email, FAKE_PASSWORD);
  await phone.manager.stop();
});

afterEach(() => phone.destroy());

function StartupGate({ children }: { children: ReactNode }) {
  const { status } = useAuth();
  // As in the app, no screen stays mounted across a sign-out.
  return status === 'loading' ? null : <Fragment key={status}>{children}</Fragment>;
}

function Providers({ children }: { children: ReactNode }) {
  return (
    <DeviceContext value={phone.device.services as DeviceServices}>
      <SessionProvider>
        <StartupGate>{children}</StartupGate>
      </SessionProvider>
    </DeviceContext>
  );
}

async function renderSignedInHook<Value>(useValue: () => Value) {
  const { result } = renderHook(
    () => ({ auth: useAuth(), session: useSession(), value: useValue() }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current).not.toBeNull(), WAIT_OPTIONS);
  const waitForValue = (expected: unknown) =>
    waitFor(() => expect(result.current.value).toEqual(expected), WAIT_OPTIONS);
  return { result, waitForValue };
}

it('shows a saved record as queued, then as synced', async () => {
  const site = buildSiteItem({ name: 'Water tower' });
  phone.device.setOnline(false);
  const { result, waitForValue } = await renderSignedInHook(function useSiteState() {
    return [
      useRecord('site', site.entityId).data?.name,
      useRecordSyncState('site', site.entityId),
      useSyncStatus().pendingCount,
    ];
  });

  await act(() => result.current.session.store.save([site]));
  await waitForValue(['Water tower', 'queued', 1]);

  act(() => phone.device.setOnline(true));
  await waitForValue(['Water tower', 'synced', 0]);
});

it("does not show one user's cached value to the next user", async () => {
  const { result, waitForValue } = await renderSignedInHook(function useNote() {
    return useLocalValue('note', 'empty');
  });
  await act(() => result.current.value[1]('private'));
  await waitForValue(['private', expect.any(Function), true]);

  await act(() => result.current.auth.signOut());
  await act(() => result.current.auth.signIn(backend.insertUser('surveyor').email, FAKE_PASSWORD));

  await waitForValue(['empty', expect.any(Function), true]);
});
