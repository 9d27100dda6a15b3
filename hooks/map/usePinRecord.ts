import type { MapLayer, MapPin } from '@/domain/map/map-pin';
import { tagRecord, type TaggedRecord } from '@/domain/records/entities';
import { useRecord } from '@/hooks/useRecord';

type PinRecord = Extract<TaggedRecord, { readonly entity: MapLayer }>;

/** Null without a pin, and while the record loads. */
export function usePinRecord(pin: MapPin | null): PinRecord | null {
  const entity = pin?.layer ?? 'site';
  const { data: record } = useRecord(entity, pin?.id);
  return record ? (tagRecord(entity, record) as PinRecord) : null;
}
