import { z } from 'zod';
import { groupBy } from '@/domain/group-by';
import { validateSchema, type Validation } from '@/domain/problems';
import { identifierSchema } from '@/domain/records/fields';
import { pushItemSchema, type PushItem } from '@/domain/sync/protocol';

/** One element of a push. A malformed item still has a result, and still fails its group. */
export type PushEntry = {
  readonly id: string | undefined;
  readonly groupId: string | undefined;
  readonly validation: Validation<PushItem>;
};

const optionalIdSchema = identifierSchema.optional().catch(undefined);
const envelopeSchema = z.object({ id: optionalIdSchema, groupId: optionalIdSchema }).catch({});

export function parsePushEntry(rawItem: unknown): PushEntry {
  const validation = validateSchema(pushItemSchema, rawItem);
  const { id, groupId } = validation.isValid ? validation.value : envelopeSchema.parse(rawItem);
  return { id: id ?? undefined, groupId: groupId ?? undefined, validation };
}

/** Groups in the order of their first members. An entry without a `groupId` is a group of one. */
export function groupPushEntries(entries: readonly PushEntry[]): PushEntry[][] {
  return [...groupBy(entries, (entry) => entry.groupId ?? entry).values()];
}

export function listValidItems(entries: readonly PushEntry[]): PushItem[] {
  return entries
    .map(({ validation }) => validation)
    .filter((validation) => validation.isValid)
    .map(({ value }) => value);
}
