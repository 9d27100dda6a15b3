import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import type { HistoryEntry } from '@/domain/records/history';
import { useFieldChanges } from '@/hooks/history/useFieldChanges';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useRecord } from '@/hooks/useRecord';
import { listHistory } from '@/services/queries/history';

type HistoryRowProps = {
  readonly actorId: string;
  readonly instant: string;
  readonly children: ReactNode;
};

function HistoryRow({ actorId, instant, children }: HistoryRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const { formatDateTime } = useDateFormat();
  const actorName = useRecord('user', actorId).data?.name ?? '';
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <Avatar name={actorName} size={36} />
      <View style={rowStyles.body}>
        <AppText variant="bodyStrong">{actorName}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDateTime(instant)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

function ChangeRow({ entry }: { readonly entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation('history');
  const changes = useFieldChanges(entry);
  return (
    <HistoryRow actorId={entry.actorId} instant={entry.createdAt}>
      {entry.action === 'conflict' && (
        <AppText variant="captionStrong" color="warning">
          {t('notApplied')}
        </AppText>
      )}
      {changes.map(({ key, ...change }) => (
        <AppText key={key}>{t('change', change)}</AppText>
      ))}
    </HistoryRow>
  );
}

type HistorySectionProps = {
  readonly record: { readonly id: string; readonly createdAt: string; readonly createdBy: string };
};

/** Who changed what and when, newest first. A change appears once it has synced. */
export function HistorySection({ record }: HistorySectionProps): ReactElement {
  const { t } = useTranslation('history');
  const { data: entries = [] } = useLocalQuery({
    key: ['history', record.id],
    entities: ['history'],
    query: (db) => listHistory(db, record.id),
  });
  return (
    <Section title={t('title')}>
      <RowGroup>
        {entries.map((entry) => (
          <ChangeRow key={entry.id} entry={entry} />
        ))}
        <HistoryRow actorId={record.createdBy} instant={record.createdAt}>
          <AppText>{t('created')}</AppText>
        </HistoryRow>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
