import type { DraftState } from '@/domain/forms/draft-state';
import { getAnswerKey, getInstanceCount, type FormDefinition } from '@/domain/forms/layout';
import { MAX_REPEAT_COUNT, type FormSection } from '@/domain/records/form-template';
import type { Photo } from '@/domain/records/photo';
import { buildDelete, buildUpdate, type Write } from '@/domain/sync/write';

/** The new answer key by old answer key, or null for an answer that is removed. */
type KeyMoves = ReadonlyMap<string, string | null>;

type InstanceRemoval = { readonly draft: DraftState; readonly photoWrites: readonly Write[] };

export function addInstance(draft: DraftState, section: FormSection): DraftState {
  const count = Math.min(getInstanceCount(section, draft) + 1, MAX_REPEAT_COUNT);
  return { ...draft, repeatCounts: { ...draft.repeatCounts, [section.key]: count } };
}

function moveEntries<Value>(record: Record<string, Value>, moves: KeyMoves): Record<string, Value> {
  const entries = Object.entries(record).flatMap(([key, value]) => {
    const newKey = moves.get(key);
    return newKey === null ? [] : [[newKey ?? key, value] as const];
  });
  return Object.fromEntries(entries);
}

function movePhotos(photos: readonly Photo[], moves: KeyMoves): Write[] {
  return photos.flatMap((photo) => {
    const fieldKey = moves.get(photo.fieldKey ?? '');
    if (fieldKey === null) {
      return buildDelete('photo', photo.id);
    }
    return fieldKey === undefined ? [] : buildUpdate('photo', photo, { fieldKey });
  });
}

/** Removes one instance with its photos. The later instances move up with theirs. */
export function removeInstance(
  form: FormDefinition,
  { draft, photos }: { readonly draft: DraftState; readonly photos: readonly Photo[] },
  section: FormSection,
  removedIndex: number,
): InstanceRemoval {
  const count = getInstanceCount(section, draft);
  const moves = new Map<string, string | null>();
  for (const { key } of form.fields.filter((field) => field.section === section.key)) {
    moves.set(getAnswerKey(key, removedIndex), null);
    for (let index = removedIndex + 1; index < count; index += 1) {
      moves.set(getAnswerKey(key, index), getAnswerKey(key, index - 1));
    }
  }
  return {
    draft: {
      values: moveEntries(draft.values, moves),
      heightMethods: moveEntries(draft.heightMethods, moves),
      repeatCounts: { ...draft.repeatCounts, [section.key]: count - 1 },
    },
    photoWrites: movePhotos(photos, moves),
  };
}
