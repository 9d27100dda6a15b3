import path from 'node:path';
import type { Changes } from '@/domain/sync/protocol';
import type { OutboxItem } from '@/services/database/local-tables';

/** What a sample's databases held when it was made, and what it takes to open them. */
export type SampleManifest = {
  email: string;
  password: string;
  /** The phone's database key. There are no tokens, which would expire. */
  secureItems: Record<string, string>;
  serverRecords: Changes;
  outboxItems: Pick<OutboxItem, 'state' | 'entity' | 'entityId' | 'payload'>[];
  /** SHA-256 by photo id. */
  photoHashes: Record<string, string>;
};

export function getSamplePaths(release: string) {
  const directory = path.join(__dirname, release);
  return {
    directory,
    manifest: path.join(directory, 'manifest.json'),
    serverDump: path.join(directory, 'server.sql'),
    media: path.join(directory, 'media'),
    phone: path.join(directory, 'phone'),
  };
}
