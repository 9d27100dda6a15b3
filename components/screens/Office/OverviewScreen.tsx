import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { TwoColumns } from '@/components/Layout/TwoColumns';
import { ApprovalsChart } from '@/components/screens/Office/ApprovalsChart';
import { AttentionSections } from '@/components/screens/Office/AttentionSections';
import { LoadChart } from '@/components/screens/Office/LoadChart';
import { StatusChart } from '@/components/screens/Office/StatusChart';
import { ToolButtons } from '@/components/screens/Office/ToolButtons';
import { ViolationsChart } from '@/components/screens/Office/ViolationsChart';
import { FirstSyncBanner } from '@/components/State/FirstSyncBanner';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useIsTablet } from '@/hooks/theme/useIsTablet';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('office');
  const { runAction, isRunning } = useManualSync();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const isTablet = useIsTablet();
  const nextJob = useReviewQueue().data?.[0]?.job;
  const footer = nextJob && (
    <Button
      label={t('queue.start')}
      onPress={() => router.navigate(`/office/review/${nextJob.id}`)}
    />
  );

  return (
    <Screen width="wide" title={t('title')} footer={footer}>
      <ScrollBody refreshControl={<RefreshControl refreshing={isRunning} onRefresh={runAction} />}>
        <FirstSyncBanner />
        <ToolButtons />
        {hasCompletedFirstSync && (
          <TwoColumns
            first={<AttentionSections>{!isTablet && <StatusChart />}</AttentionSections>}
            second={
              <>
                {isTablet && <StatusChart />}
                <ApprovalsChart />
                <LoadChart />
                <ViolationsChart />
              </>
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
