import type { Page } from '@playwright/test';
import type { AccountName } from '@/dev/seed/accounts';
import type { DeviceStatePatch } from '@/dev/stand-ins/device-state';
import type { Changes } from '@/domain/sync/protocol';

/** A string or a pattern is the name of a button to press. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** One state of a screen, sheet or dialog. */
export type Entry = {
  name: string;
  /** `:name` stands for an id from `findSampleIds`. */
  link: string;
  /** Applied before the link opens. */
  device?: DeviceStatePatch;
  steps?: Step[];
  /** The path on which `steps` end, if it is not that of `link`. */
  endPath?: string;
};

/** Entries that share one install, and run in order. */
export type EntryGroup = {
  name: string;
  /** Null stays signed out. */
  account: AccountName | null;
  /** Edits each page of records on its way from the server. */
  editChanges?: (changes: Changes) => Changes;
  entries: Entry[];
};

export function getEndPath({ link, endPath }: Entry) {
  return endPath ?? link.split('?')[0];
}
