/** A broken invariant. */
export type Violation = {
  /**
   * - `lost`: a saved write is not on the server, in history, in a draft or under "Needs attention".
   * - `unsaved`: the server has a record whose save failed.
   * - `repeated`: something happened twice.
   * - `diverged`: a phone disagrees with the server.
   * - `stuck`: a phone cannot empty its queue.
   * - `photo`: a photo's file is missing or has other bytes.
   * - `constraint`: a site has no single primary, or a serial has several assets.
   */
  readonly kind: 'lost' | 'unsaved' | 'repeated' | 'diverged' | 'stuck' | 'photo' | 'constraint';
  readonly details: unknown;
};
