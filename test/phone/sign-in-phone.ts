import { onTestFinished } from 'vitest';
import { Phone } from '@/test/support/phone';
import { openWorkerConnection } from '@/test/support/phone-database';
import type { Backend } from '@/test/support/phone-device';
import { TEST_PASSWORD, type TestUser } from '@/test/support/server-org';

/** A synced phone that is destroyed when the test ends. */
export async function signInPhone(backend: Backend, { email }: TestUser) {
  const phone = new Phone(backend, openWorkerConnection);
  onTestFinished(() => phone.destroy());
  await phone.signIn(email, TEST_PASSWORD);
  return phone;
}
