import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { DraftState } from '@/domain/forms/draft-state';

export type SaveStatus = 'saved' | 'saving' | 'failed';

/**
 * Saves each change at once, with no delay in which a killed app could lose it. Changes made
 * during a save are written together by the next one.
 */
export class DraftSaver {
  readonly status = createStore<SaveStatus>(() => 'saved');
  private readonly limitSaves = pLimit(1);
  private unsavedDraft: DraftState | null = null;

  constructor(private readonly writeDraft: (draft: DraftState) => Promise<void>) {}

  /** A failure is reported through `status`. */
  scheduleSave(draft: DraftState): void {
    this.unsavedDraft = draft;
    this.status.setState((status) => (status === 'failed' ? status : 'saving'));
    this.flushChanges().catch(() => undefined);
  }

  /** Resolves when every earlier change is stored. */
  flushChanges(): Promise<void> {
    return this.limitSaves(async () => {
      const draft = this.unsavedDraft;
      if (!draft) {
        return;
      }
      try {
        await this.writeDraft(draft);
      } catch (error) {
        this.status.setState('failed');
        throw error;
      }
      if (this.unsavedDraft === draft) {
        this.unsavedDraft = null;
        this.status.setState('saved');
      }
    });
  }
}
