import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { RecordRow } from '@/components/screens/Queue/RecordRow';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import { useErrorText } from '@/hooks/useErrorText';
import { useSession } from '@/hooks/useSession';
import type { AttentionEntry } from '@/services/sync/queue/attention-entries';
import { confirmAction } from '@/store/dialog-store';

export function AttentionCard({ entry }: { readonly entry: AttentionEntry }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { queue } = useSession();
  const { describeProblems } = useErrorText();
  const { failedItem, existingAsset, items } = entry;

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('queue.discardTitle', { count: items.length }),
      message: t('queue.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discard(entry.id);
    }
  }

  return (
    <RowGroup>
      <RecordRow entity={failedItem.entity} entityId={failedItem.entityId} />
      <Card>
        <Banner
          tone="warning"
          title={describeProblems(entry.problems) || t('common:errors.server')}
          message={
            existingAsset
              ? t('queue.mergeHint', { make: existingAsset.make, model: existingAsset.model })
              : t('queue.fixHint')
          }
        />
        {items.length > 1 && (
          <AppText color="secondary">{t('queue.dependents', { count: items.length - 1 })}</AppText>
        )}
        <ButtonRow>
          <Button variant="destructive" label={t('common:discard')} onPress={discardEntry} />
          <Button
            variant={existingAsset ? 'secondary' : 'primary'}
            label={t('queue.resend')}
            onPress={() => queue.resend(entry.id)}
          />
          {existingAsset && (
            <Button label={t('queue.merge')} onPress={() => queue.mergeDuplicateAsset(entry.id)} />
          )}
        </ButtonRow>
      </Card>
    </RowGroup>
  );
}
