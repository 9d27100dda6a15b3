import fc from 'fast-check';
import type { Role } from '@/domain/records/user';
import { settleAll } from '@/utils/settle-all';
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
import { createScriptArbitrary, runAction, type Step } from '@/test/simulation/script';
import { SimulatedPhone } from '@/test/simulation/simulated-phone';
import { StepContext } from '@/test/simulation/step-context';
import { buildCreateItem, buildJobItem, buildSiteItem } from '@/test/support/push-items';
import { addTestUser, createTestOrg, signIn } from '@/test/support/server-org';

/** The surveyor has two phones, and two installers share one. */
const PHONE_ROLES: readonly Role[] = ['admin', 'coordinator', 'surveyor', 'surveyor', 'installer'];

export type EpisodeOptions = {
  readonly seed: number;
  /** For each phone. */
  readonly stepCount: number;
  /** Changes a phone's device services before the app starts. */
  readonly preparePhone?: (phone: SimulatedPhone) => void;
};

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
 * invariants are checked. `seed` fixes the scripts; how they interleave varies between runs.
 */
export async function runEpisode(
  cluster: Cluster,
  { seed, stepCount, preparePhone }: EpisodeOptions,
) {
  const serverUrl = cluster.servers[0].url;
  const accounts = await seedOrg(cluster);
  const seedRecords = await readServerRecords(accounts);
  const ledger = new Ledger();
  const phones = PHONE_ROLES.map((role, index) => {
    const emails = accounts.filter(({ user }) => user.role === role).map(({ email }) => email);
    return new SimulatedPhone(cluster, ledger, index, emails);
  });
  const [scripts] = fc.sample(
    fc.tuple(...PHONE_ROLES.map((role) => createScriptArbitrary(role, stepCount))),
    { seed, numRuns: 1 },
  );

  async function runScript(phone: SimulatedPhone, steps: readonly Step[]) {
    preparePhone?.(phone);
    for (const { action, numbers } of steps) {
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
