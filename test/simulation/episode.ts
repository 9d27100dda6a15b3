import FakeTimers from '@sinonjs/fake-timers';
import { settleAll } from '@/domain/settle-all';
import type { Cluster } from '@/test/simulation/cluster';
import { healPhones, inspectPhones } from '@/test/simulation/heal';
import {
  findBrokenConstraints,
  findDamagedPhotos,
  findRepeatedEffects,
  findUnsavedRecords,
  readServerRecords,
} from '@/test/simulation/invariants';
import { Ledger } from '@/test/simulation/ledger';
import { findLostWrites } from '@/test/simulation/lost-writes';
import { TEMPLATE_FIELDS } from '@/test/simulation/operations/office';
import { PHONE_ROLES, runAction, type Script } from '@/test/simulation/script';
import { SimulatedPhone } from '@/test/simulation/simulated-phone';
import { StepContext } from '@/test/simulation/step-context';
import { buildCreateItem, buildJobItem, buildSiteItem } from '@/test/support/push-items';
import { addTestUser, createTestOrg, signIn } from '@/test/support/server-org';

/** The app's timers advance with the steps, so a slow machine runs no more syncs than a fast one. */
const STEP_DURATION_MS = 3;

/** Changes a phone's device services before the app starts. */
export type PreparePhone = (phone: SimulatedPhone) => void;

async function seedOrg({ servers: [server] }: Cluster) {
  const { id, admin, coordinator, surveyor, installer } = await createTestOrg(server);
  const crew = [surveyor, installer, await addTestUser(server, id, 'installer')];
  const site = buildSiteItem();
  await admin.seedItems([
    site,
    buildCreateItem('formTemplate', { type: 'cbrs_survey', version: 2, fields: TEMPLATE_FIELDS }),
    ...crew.map((user) => buildJobItem(site.entityId, user.id, { type: 'cbrs_survey' })),
  ]);
  return [admin, coordinator, ...crew];
}

/**
 * Five phones of a new org run their scripts at the same time. Then the faults end and the
 * invariants are checked. How the scripts interleave varies between runs.
 */
export async function runEpisode(
  cluster: Cluster,
  scripts: readonly Script[],
  preparePhone?: PreparePhone,
) {
  const serverUrl = cluster.servers[0].url;
  const accounts = await seedOrg(cluster);
  const seedRecords = await readServerRecords(accounts);
  const ledger = new Ledger();
  const phones = PHONE_ROLES.map((role, index) => {
    const emails = accounts.filter(({ user }) => user.role === role).map(({ email }) => email);
    return new SimulatedPhone(cluster, ledger, index, emails);
  });
  const timers = FakeTimers.install({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    shouldClearNativeTimers: true,
  });

  async function runScript(phone: SimulatedPhone, steps: Script = []) {
    preparePhone?.(phone);
    for (const { action, numbers } of steps) {
      timers.tick(STEP_DURATION_MS);
      await phone.recover();
      await runAction(action, new StepContext(cluster, ledger, phone, numbers));
    }
  }

  try {
    await settleAll(phones.map((phone) => runScript(phone, scripts[phone.index])));
    await healPhones(phones);
    const { attentionItems, attentionFiles, violations } = await inspectPhones(phones, serverUrl);
    const users = await Promise.all(accounts.map(({ email }) => signIn(serverUrl, email)));
    const server = await readServerRecords(users);
    return {
      operationNames: ledger.operationNames,
      faultNames: ledger.faultNames,
      resultNames: ledger.exchanges.map(({ result }) => result.problems?.[0].code ?? result.status),
      violations: [
        ...violations,
        ...findLostWrites(ledger, server, attentionItems),
        ...findRepeatedEffects(ledger, server),
        ...findUnsavedRecords(ledger, server, seedRecords),
        ...findBrokenConstraints(server),
        ...(await findDamagedPhotos(ledger, server, users, attentionFiles)),
      ],
    };
  } finally {
    await Promise.all(phones.map((phone) => phone.destroy()));
  }
}
