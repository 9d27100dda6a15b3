import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findRecord } from '@/services/database/records';
import { QueryScreen } from '@/components/Layout/QueryScreen';

type RecordEditorLoaderProps<Entity extends EntityName> = {
  readonly entity: Entity;
  /** Without it, `children` gets null and edits a new record. */
  readonly id: string | undefined;
  readonly children: (record: EntityRecord<Entity> | null) => ReactNode;
};

/**
 * Reads the record once for each mount. An editor that saves its differences from this snapshot
 * does not undo changes to other fields that sync delivers while it is open.
 */
export function RecordEditorLoader<Entity extends EntityName>({
  entity,
  id,
  children,
}: RecordEditorLoaderProps<Entity>): ReactNode {
  const { t } = useTranslation('labels');
  const entityName: EntityName = entity;
  const query = useLocalQuery({
    key: ['recordSnapshot', useId(), entity, id],
    entities: [],
    query: async (db) => (id ? findRecord(db, entity, id) : null),
  });
  if (!id) {
    return children(null);
  }
  return (
    <QueryScreen title={t(`entity.${entityName}`)} query={query}>
      {children}
    </QueryScreen>
  );
}
