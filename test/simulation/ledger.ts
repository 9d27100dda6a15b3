import type { PushItem, PushResult } from '@/domain/sync/protocol';
import type { Write } from '@/domain/sync/write';

export type SavedWrite = Write & { readonly phoneIndex: number };
type Exchange = {
  readonly phoneIndex: number;
  readonly item: PushItem;
  readonly result: PushResult;
};
type Merge = {
  readonly existingId: string;
  /** The length of `savedWrites` at the time of the merge. */
  readonly savedWriteCount: number;
};

export const MARKER_PATTERN = /\[w\d+\]/;

/** What happened in one episode, recorded outside the code under test. */
export class Ledger {
  /** The writes that the app reported as saved. */
  readonly savedWrites: SavedWrite[] = [];
  /** Writes whose save was interrupted, on a phone that could not be inspected afterwards. */
  readonly undeterminedWrites: Write[] = [];
  /** What users chose to discard or to delete before it was sent. */
  readonly discardedWrites: Write[] = [];
  /** By the id of each merged duplicate. */
  readonly merges = new Map<string, Merge>();
  readonly photoBytes = new Map<string, Buffer>();
  /** Every result that a server sent, whether or not it reached the phone. */
  readonly exchanges: Exchange[] = [];
  readonly operationNames: string[] = [];
  readonly faultNames: string[] = [];
  private markerCount = 0;

  /** `text` followed by a unique marker, by which the write is found afterwards. */
  appendMarker(text: unknown = '') {
    this.markerCount += 1;
    return `${text ?? ''}[w${this.markerCount}]`;
  }
}
