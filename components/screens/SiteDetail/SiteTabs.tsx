import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteAssets } from '@/components/Asset/SiteAssets';
import { IconButton } from '@/components/Button/IconButton';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import { MessageThread } from '@/components/Message/MessageThread';
import {
  AssetListActions,
  ViolationListActions,
} from '@/components/screens/SiteDetail/ListActions';
import { SiteViolations } from '@/components/Violation/SiteViolations';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import { selectShownJob } from '@/domain/jobs/next-step';
import { isOfficeRole } from '@/domain/records/user';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/hooks/useSession';
import type { SiteDetail } from '@/services/queries/site-detail';
import { CrewActions } from '@/components/screens/SiteDetail/CrewActions';
import { OfficeActions } from '@/components/screens/SiteDetail/OfficeActions';
import { SiteOverview } from '@/components/screens/SiteDetail/SiteOverview';

const TABS = ['overview', 'assets', 'violations', 'messages'] as const;

export function SiteTabs({ detail }: { readonly detail: SiteDetail }): ReactElement {
  const { site, jobItems } = detail;
  const { t } = useTranslation('sites');
  const { user } = useSession();
  const params = useLocalSearchParams<{ jobId?: string; tab?: string }>();
  const unreadCount = useUnreadMessageCount(site.id);
  const tab = TABS.find((name) => name === params.tab) ?? 'overview';
  const job = selectShownJob(
    jobItems.map((item) => item.job),
    params.jobId,
    user.id,
  );
  const ownOpenJob = job && canWorkOnJob(job, user.id) ? job : null;
  const isOffice = isOfficeRole(user.role);
  // Asked before the work starts, because geotags never prompt.
  usePermission('location', ownOpenJob !== null);

  const footers = {
    overview: ownOpenJob ? (
      <CrewActions job={ownOpenJob} detail={detail} />
    ) : (
      isOffice && <OfficeActions siteId={site.id} job={job} />
    ),
    assets: <AssetListActions siteId={site.id} jobId={ownOpenJob?.id} />,
    violations: <ViolationListActions siteId={site.id} />,
    messages: null,
  };
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('editSite')}
      onPress={() => router.navigate(`/office/site-editor?id=${site.id}`)}
    />
  );

  return (
    <Screen
      width="wide"
      title={site.name}
      subtitle={site.code}
      actions={isOffice && editButton}
      footer={footers[tab]}
    >
      <ListControls>
        <SegmentedControl
          segments={TABS.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            badgeCount: value === 'messages' ? unreadCount : 0,
          }))}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
      </ListControls>
      {tab === 'overview' && <SiteOverview key={job?.id} detail={detail} job={job} />}
      {tab === 'assets' && <SiteAssets siteId={site.id} jobId={ownOpenJob?.id} />}
      {tab === 'violations' && <SiteViolations siteId={site.id} />}
      {tab === 'messages' && <MessageThread siteId={site.id} />}
    </Screen>
  );
}
