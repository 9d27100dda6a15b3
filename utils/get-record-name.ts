import type { TaggedRecord } from '@/domain/records/entities';

/** What users call the record, or null if it is known only by its kind and its site. */
export function getRecordName({ entity, record }: TaggedRecord): string | null {
  switch (entity) {
    case 'org':
    case 'user':
    case 'site':
      return record.name;
    case 'candidate':
      return record.kind === 'alternate' ? record.label : null;
    case 'asset':
      return record.serial;
    case 'wifiDetail':
      return record.ssid;
    case 'violation':
      return record.reference || null;
    case 'message':
      return record.text || null;
    case 'photo':
      return record.caption || null;
    default:
      return null;
  }
}
