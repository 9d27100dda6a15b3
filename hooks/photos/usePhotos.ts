import { useMemo } from 'react';
import type { PhotoParent } from '@/domain/photos/pending-photo';
import type { Photo } from '@/domain/records/photo';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listPhotos } from '@/services/queries/photos';

/** Without `fieldKey`, the photos of all the parent's fields. Empty while it loads. */
export function usePhotos({ parentType, parentId, fieldKey }: PhotoParent): readonly Photo[] {
  const { data } = useLocalQuery({
    key: ['photos', parentType, parentId],
    entities: ['photo'],
    query: (db) => listPhotos(db, parentType, parentId),
  });
  return useMemo(
    () => (data ?? []).filter((photo) => fieldKey === undefined || photo.fieldKey === fieldKey),
    [data, fieldKey],
  );
}
