import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Banner } from '@/components/Status/Banner';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { LoadingState } from '@/components/State/LoadingState';

/** Says that a list is incomplete, until the first sync has ended. */
export function FirstSyncBanner(): ReactElement | null {
  const { t } = useTranslation(['jobs', 'common']);
  const { hasCompletedFirstSync, isOnline, lastError, pulledRecordCount } = useSyncStatus();
  const { runAction, isRunning } = useManualSync();
  if (hasCompletedFirstSync) {
    return null;
  }
  if (isOnline && lastError === null) {
    return (
      <Card>
        <LoadingState message={t('firstSync.progress', { count: pulledRecordCount })} />
      </Card>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-download"
      title={t('firstSync.pausedTitle')}
      message={t(
        lastError === 'storage' ? 'common:syncOutcome.storage' : 'firstSync.pausedMessage',
      )}
    >
      <Button
        variant="secondary"
        label={t('common:retry')}
        isBusy={isRunning}
        onPress={runAction}
      />
    </Banner>
  );
}
