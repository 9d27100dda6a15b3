import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List/ListRow';
import { tagRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useRecord } from '@/hooks/useRecord';
import { findParentSite } from '@/services/queries/record-site';
import { getRecordName } from '@/utils/get-record-name';
import { getRecordRoute } from '@/utils/get-record-route';

type RecordRowProps = {
  readonly entity: EntityName;
  readonly entityId: string;
  readonly children?: ReactNode;
};

/** Names any record by its kind, its own name and its site, and opens it. */
export function RecordRow({ entity, entityId, children }: RecordRowProps): ReactElement {
  const { t } = useTranslation('labels');
  const router = useRouter();
  const { data: record } = useRecord(entity, entityId);
  const { data: site } = useLocalQuery({
    key: ['parentSite', entity, entityId],
    entities: ['site'],
    query: (db) => findParentSite(db, entity, entityId),
  });
  const tagged = record && tagRecord(entity, record);
  return (
    <ListRow
      title={t(`entity.${entity}`)}
      subtitle={[site?.name, tagged && getRecordName(tagged)].filter(Boolean).join(' · ')}
      onPress={() => tagged && router.navigate(getRecordRoute(tagged))}
    >
      {children}
    </ListRow>
  );
}
