import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { RecordRow } from '@/components/screens/Queue/RecordRow';
import { AppText } from '@/components/Text/AppText';
import type { HistoryEntry } from '@/domain/records/history';
import { useFieldChanges } from '@/hooks/history/useFieldChanges';
import { useSession } from '@/hooks/useSession';

type ConflictCardProps = { readonly entry: HistoryEntry; readonly onDismiss: () => Promise<void> };

export function ConflictCard({ entry, onDismiss }: ConflictCardProps): ReactElement {
  const { t } = useTranslation('profile');
  const { store } = useSession();
  const changes = useFieldChanges(entry);
  const { entity, entityId, values } = entry;
  // A status move loses only to a cancellation or a reassignment, which a retry cannot undo.
  const isJobMove = entity === 'job' && 'status' in values;

  async function applyAgain(): Promise<void> {
    await store.save([{ entity, entityId, op: 'update', payload: values }]);
    await onDismiss();
  }

  return (
    <RowGroup>
      <RecordRow entity={entity} entityId={entityId} />
      <Card>
        <AppText color="secondary">
          {t(isJobMove ? 'queue.moveConflict' : 'queue.editConflict')}
        </AppText>
        {changes.map(({ key, label, previousText, text }) => (
          <View key={key}>
            <AppText variant="captionStrong">{label}</AppText>
            <AppText>{t('queue.yours', { text })}</AppText>
            <AppText>{t('queue.theirs', { text: previousText })}</AppText>
          </View>
        ))}
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isJobMove ? 'queue.dismiss' : 'queue.keepTheirs')}
            onPress={onDismiss}
          />
          {!isJobMove && <Button label={t('queue.applyMine')} onPress={applyAgain} />}
        </ButtonRow>
      </Card>
    </RowGroup>
  );
}
