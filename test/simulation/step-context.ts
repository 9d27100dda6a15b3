import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';
import { RECORD_TABLES } from '@/services/database/record-tables';
import type { Session } from '@/services/session/session';
import type { Cluster } from '@/test/simulation/cluster';
import type { Ledger } from '@/test/simulation/ledger';
import type { SimulatedPhone } from '@/test/simulation/simulated-phone';

/** Phones choose among few records, so that they often change the same one. */
const RECENT_RECORD_COUNT = 4;

const baseJpeg = sharp({ create: { width: 16, height: 16, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();

/** The phone holds no record that the operation applies to. */
export class NoTargetError extends Error {}

/** Returns the writes to save: each element is a write or a group. */
export type Operation = (context: StepContext) => Promise<(Write | Write[])[]>;
export type Weighted<Action> = Record<string, [weight: number, action: Action]>;

/** What one step of a script works with. All of its choices come from the generated `numbers`. */
export class StepContext {
  readonly session: Session;
  private choiceCount = 0;

  constructor(
    readonly cluster: Cluster,
    readonly ledger: Ledger,
    readonly phone: SimulatedPhone,
    private readonly numbers: readonly number[],
  ) {
    this.session = phone.session;
  }

  get user() {
    return this.session.store.getUser();
  }

  chooseIndex(length: number) {
    this.choiceCount += 1;
    return this.numbers[this.choiceCount % this.numbers.length] % length;
  }

  chooseValue<const Value>(values: readonly Value[]) {
    if (values.length === 0) {
      throw new NoTargetError();
    }
    return values[this.chooseIndex(values.length)];
  }

  async chooseRecord<Entity extends EntityName>(entity: Entity, condition = 'true') {
    const rows = await this.session.store.db.values<[string]>(
      sql`select data from ${RECORD_TABLES[entity]} where ${sql.raw(condition)}
        order by rowid desc limit ${RECENT_RECORD_COUNT}`,
    );
    return JSON.parse(this.chooseValue(rows)[0]) as EntityRecord<Entity>;
  }

  createMarker() {
    return this.ledger.appendMarker();
  }

  buildCreate<Entity extends EntityName>(entity: Entity, fields: Partial<EntityRecord<Entity>>) {
    return buildCreate(entity, this.session.store.createId(), fields);
  }

  /** Appends a marker to the text in `field` of a chosen record. */
  async buildTextEdit(entity: EntityName, field: string, condition?: string) {
    const record = await this.chooseRecord(entity, condition);
    return [buildUpdate(entity, record, { [field]: this.ledger.appendMarker(record[field]) })];
  }

  /** Stores a JPEG with unique bytes, and returns the write of its photo record. */
  async buildPhoto(parentType: EntityRecord<'photo'>['parentType'], parentId: string) {
    const caption = this.createMarker();
    const content = Buffer.concat([await baseJpeg, Buffer.from(caption)]);
    const photoId = await this.session.photos.storeFile(this.phone.captureFile(content));
    this.ledger.photoBytes.set(photoId, content);
    return buildCreate('photo', photoId, { caption, parentType, parentId });
  }
}
