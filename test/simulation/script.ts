import fc from 'fast-check';
import { isOfficeRole, type Role } from '@/domain/records/user';
import { RuleError } from '@/domain/rules/rule-error';
import type { Write } from '@/domain/sync/write';
import { FAULT_ACTIONS, USER_ACTIONS, type Action } from '@/test/simulation/actions';
import { ASSET_OPERATIONS } from '@/test/simulation/operations/assets';
import { MESSAGE_OPERATIONS, PHOTO_OPERATIONS } from '@/test/simulation/operations/media';
import { ADMIN_OPERATIONS, OFFICE_OPERATIONS } from '@/test/simulation/operations/office';
import { CANDIDATE_OPERATIONS, CREW_OPERATIONS } from '@/test/simulation/operations/surveys';
import {
  NoTargetError,
  type Operation,
  type StepContext,
  type Weighted,
} from '@/test/simulation/step-context';

const NUMBERS_PER_STEP = 5;

/** The surveyor has two phones, and two installers share one. */
export const PHONE_ROLES: readonly Role[] = [
  'admin',
  'coordinator',
  'surveyor',
  'surveyor',
  'installer',
];

type Step = { readonly action: Action; readonly numbers: readonly number[] };
export type Script = readonly Step[];

function recordSavedWrites({ ledger, phone }: StepContext, writes: readonly Write[]) {
  ledger.savedWrites.push(...writes.map((write) => ({ ...write, phoneIndex: phone.index })));
}

/** A new record that is on screen after the crash counts as saved. One that is not must never sync. */
async function inspectInterruptedSave(context: StepContext, writes: readonly Write[]) {
  const { ledger, phone, session } = context;
  const wasSignedIn = phone.session === session;
  await phone.restartAfterCrash();
  for (const write of writes.filter(
    ({ op, entity }) => op === 'create' && entity !== 'wifiDetail',
  )) {
    const record = wasSignedIn
      ? await phone.session?.store.findRecord(write.entity, write.entityId).catch(() => undefined)
      : undefined;
    if (record === undefined) {
      ledger.undeterminedWrites.push(write);
    } else if (record) {
      recordSavedWrites(context, [write]);
    }
  }
}

function toAction(name: string, operation: Operation): Action {
  return async (context) => {
    const changes = await operation(context);
    try {
      await context.session.store.saveEach(changes);
    } catch (error) {
      if (context.phone.crashes.hasCrashed) {
        await inspectInterruptedSave(context, changes.flat());
      }
      throw error;
    }
    recordSavedWrites(context, changes.flat());
    context.ledger.operationNames.push(name);
  };
}

function listOperations(role: Role): Weighted<Operation> {
  return {
    ...(isOfficeRole(role) ? OFFICE_OPERATIONS : CREW_OPERATIONS),
    ...(role === 'admin' ? ADMIN_OPERATIONS : {}),
    ...CANDIDATE_OPERATIONS,
    ...ASSET_OPERATIONS,
    ...PHOTO_OPERATIONS,
    ...MESSAGE_OPERATIONS,
  };
}

export function listActions(role: Role): Weighted<Action> {
  const operationEntries = Object.entries(listOperations(role)).map(
    ([name, [weight, operation]]) => [name, [weight, toAction(name, operation)]],
  );
  return { ...Object.fromEntries(operationEntries), ...USER_ACTIONS, ...FAULT_ACTIONS };
}

function createScriptArbitrary(role: Role, stepCount: number): fc.Arbitrary<Script> {
  const actions = Object.values(listActions(role));
  const step = fc.record({
    // fast-check takes whole weights.
    action: fc.oneof(
      ...actions.map(([weight, action]) => ({
        weight: weight * 10,
        arbitrary: fc.constant(action),
      })),
    ),
    numbers: fc.array(fc.nat(), { minLength: NUMBERS_PER_STEP, maxLength: NUMBERS_PER_STEP }),
  });
  return fc.noBias(fc.array(step, { minLength: stepCount, maxLength: stepCount }));
}

/** A script of `stepCount` steps for each of `PHONE_ROLES`. */
export function generateScripts(seed: number, stepCount: number): Script[] {
  const arbitraries = PHONE_ROLES.map((role) => createScriptArbitrary(role, stepCount));
  return fc.sample(fc.tuple(...arbitraries), { seed, numRuns: 1 })[0];
}

/** A step may be refused by a rule, or interrupted by a crash or a sign-out. Any other error is a bug. */
export async function runAction(action: Action, context: StepContext) {
  try {
    await action(context);
  } catch (error) {
    const { phone, session } = context;
    const wasInterrupted = phone.crashes.hasCrashed || phone.session !== session;
    if (!wasInterrupted && !(error instanceof RuleError) && !(error instanceof NoTargetError)) {
      throw error;
    }
  }
}
