import type { InstantFormatter } from '@/server/closeout/format-values';
import type { Closeout } from '@/server/closeout/load-closeout';
import type { CloseoutPhoto } from '@/server/closeout/load-photos';

/** All that the PDF and the ZIP are made from. It exists only once every photo has arrived. */
export type Report = Closeout & {
  readonly photos: readonly CloseoutPhoto[];
  readonly formatInstant: InstantFormatter;
};
