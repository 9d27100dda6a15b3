import { useRef, useState } from 'react';
import type { MessageDraft } from '@/domain/messages/message-writes';
import { useLocalValue } from '@/hooks/useLocalValue';

export const EMPTY_DRAFT: MessageDraft = { text: '', photo: null };

type DraftState = [draft: MessageDraft, updateDraft: (changes: Partial<MessageDraft>) => void];

/** The unsent message of a site's thread. It survives leaving the screen and a restart. */
export function useMessageDraft(siteId: string): DraftState {
  const [storedDraft, storeDraft] = useLocalValue(`messageDraft:${siteId}`, EMPTY_DRAFT);
  // The stored value updates a tick late, which would move the cursor of a controlled input.
  const [editedDraft, setEditedDraft] = useState<MessageDraft | null>(null);
  // A photo arrives at the callback of an earlier render, possibly after more typing.
  const latestDraftRef = useRef(editedDraft);

  function updateDraft(changes: Partial<MessageDraft>): void {
    const draft = { ...(latestDraftRef.current ?? storedDraft), ...changes };
    latestDraftRef.current = draft;
    setEditedDraft(draft);
    storeDraft(draft.text === '' && !draft.photo ? null : draft).catch(console.error);
  }

  return [editedDraft ?? storedDraft, updateDraft];
}
