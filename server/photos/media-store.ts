import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Photo } from '@/domain/records/photo';

/** Both are validated UUIDs, so neither can name another directory. */
type FileKey = Pick<Photo, 'orgId' | 'fileId'>;

const MAX_STAGING_AGE_MS = 60 * 60_000;

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** The photo files under `MEDIA_DIR`. A file is either absent or whole, and never changes. */
export class MediaStore {
  private readonly stagingDirectory: string;

  private constructor(private readonly rootDirectory: string) {
    this.stagingDirectory = path.join(rootDirectory, 'staging');
  }

  static async open(directory: string): Promise<MediaStore> {
    try {
      await mkdir(directory, { recursive: true });
      await access(directory, constants.W_OK);
    } catch (cause) {
      throw new Error(`MEDIA_DIR must be a writable directory: ${directory}`, { cause });
    }
    return new MediaStore(path.resolve(directory));
  }

  getFilePath({ orgId, fileId }: FileKey): string {
    return path.join(this.rootDirectory, orgId, fileId.slice(0, 2), `${fileId}.jpg`);
  }

  /** Null if the file is not stored. */
  readFile(key: FileKey): Promise<Buffer | null> {
    return readFile(this.getFilePath(key)).catch(ignoreMissingFile);
  }

  /** Writes `bytes` durably to a staging path, and removes that path when `work` has settled. */
  async stageFile(bytes: Buffer, work: (stagingPath: string) => Promise<void>): Promise<void> {
    const stagingPath = path.join(this.stagingDirectory, randomUUID());
    await mkdir(this.stagingDirectory, { recursive: true });
    try {
      await writeFile(stagingPath, bytes, { flush: true });
      await work(stagingPath);
    } finally {
      await rm(stagingPath, { force: true });
    }
  }

  /** Moves a staged file into place, unless one is there. Requires the org's lock. */
  async commitFile(stagingPath: string, key: FileKey): Promise<void> {
    const filePath = this.getFilePath(key);
    if (existsSync(filePath)) {
      return;
    }
    const directory = path.dirname(filePath);
    if (await mkdir(directory, { recursive: true })) {
      await Promise.all([path.dirname(directory), this.rootDirectory].map(syncDirectory));
    }
    await rename(stagingPath, filePath);
    await syncDirectory(directory);
  }

  /** Removes the staged files that a killed process left. */
  async deleteAbandonedFiles(): Promise<void> {
    for (const name of (await readdir(this.stagingDirectory).catch(ignoreMissingFile)) ?? []) {
      const stagingPath = path.join(this.stagingDirectory, name);
      const stats = await stat(stagingPath).catch(ignoreMissingFile);
      if (stats && Date.now() - stats.mtimeMs > MAX_STAGING_AGE_MS) {
        await rm(stagingPath, { force: true });
      }
    }
  }
}
