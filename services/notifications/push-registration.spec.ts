import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startPushRegistration } from '@/services/notifications/push-registration';
import { createFakeOrg } from '@/test/fake/fake-org';

const TOKEN = 'ExponentPushToken[phone]';

function startRegistration(phone, requestToken) {
  const options = { channelName: 'Jobs', language: 'es' };
  onTestFinished(startPushRegistration(phone.session, { requestToken }, options));
}

describe('startPushRegistration', () => {
  it('retries a failed token request after the next sync', async () => {
    const { phone, backend, surveyor } = await createFakeOrg();
    startRegistration(
      phone,
      vi.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValue(TOKEN),
    );
    await phone.sync();
    await expect
      .poll(() => backend.listRecords('user').find(({ id }) => id === surveyor.id).pushToken, {
        timeout: 10_000,
      })
      .toBe(TOKEN);
  });

  it('does not prompt again after a denied permission', async () => {
    const { phone } = await createFakeOrg();
    const requestToken = vi.fn().mockResolvedValue(null);
    startRegistration(phone, requestToken);
    await phone.sync();
    expect(requestToken).toHaveBeenCalledOnce();
  });
});
