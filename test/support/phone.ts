import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { buildUpdate } from '@/domain/sync/write';
import { RECORD_TABLES } from '@/services/database/record-tables';
import type { NewPhoto } from '@/services/photos/photo-library';
import { SessionManager } from '@/services/session/session-manager';
import { readQueue } from '@/services/sync/queue/queue-state';
import type { OpenConnection } from '@/test/support/phone-database';
import { createNodeDevice, type Backend } from '@/test/support/phone-device';

/** The app's session, store and sync engine in Node, on encrypted SQLite in a temporary directory. */
export class Phone {
  readonly directory = mkdtempSync(join(tmpdir(), 'mastline-phone-'));
  readonly device: ReturnType<typeof createNodeDevice>;
  manager: SessionManager;

  constructor(backend: Backend, openConnection?: OpenConnection) {
    this.device = createNodeDevice(this.directory, backend, openConnection);
    this.manager = new SessionManager(this.device.services);
  }

  get auth() {
    return this.manager.state.getState();
  }

  get session() {
    return this.auth.session!;
  }

  get store() {
    return this.session.store;
  }

  get status() {
    return this.session.sync.status.getState();
  }

  /** Signs in and waits for the sync that follows. */
  async signIn(email: string, password: string) {
    await this.manager.start();
    await this.manager.signIn(email, password);
    await this.session?.sync.waitUntilIdle();
  }

  /** Syncs records and photo files, and returns how the run for the records ended. */
  async sync() {
    const { sync } = this.session;
    const outcome = await sync.requestSync();
    await sync.waitUntilIdle();
    return outcome;
  }

  /** Starts the app again from what is stored. */
  async restart() {
    await this.manager.stop();
    this.manager = new SessionManager(this.device.services);
    await this.manager.start();
  }

  async destroy() {
    await this.manager.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  async updateRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    fields: Partial<EntityRecord<Entity>>,
  ) {
    await this.store.save([
      buildUpdate(entity, (await this.store.findRecord(entity, id))!, fields),
    ]);
  }

  async listRecords<Entity extends EntityName>(entity: Entity) {
    const table = RECORD_TABLES[entity];
    const rows = await this.store.db.select({ data: table.data }).from(table);
    return rows.map(({ data }) => data) as EntityRecord<Entity>[];
  }

  async listAttentionEntries() {
    return (await readQueue(this.store.db)).attentionEntries;
  }

  /** Returns the URI of a new file outside the app's storage, as the camera does. */
  captureFile(content: Uint8Array) {
    const uri = join(this.directory, `capture-${randomUUID()}.jpg`);
    writeFileSync(uri, content);
    return uri;
  }

  addPhoto(content: Uint8Array, fields: Omit<NewPhoto, 'sourceUri'>) {
    return this.session.photos.addPhoto({ ...fields, sourceUri: this.captureFile(content) });
  }
}
