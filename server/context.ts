import type { AccessTokens } from '@/server/auth/access-tokens';
import type { Database } from '@/server/database/connection';
import type { MediaStore } from '@/server/photos/media-store';
import type { Settings } from '@/server/settings';

/** What route plugins receive as their options. */
export type ServerContext = {
  readonly settings: Settings;
  readonly database: Database;
  readonly media: MediaStore;
  readonly accessTokens: AccessTokens;
};
