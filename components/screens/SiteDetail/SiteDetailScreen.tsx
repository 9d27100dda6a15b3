import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { useSiteDetail } from '@/hooks/sites/useSiteDetail';
import { SiteTabs } from '@/components/screens/SiteDetail/SiteTabs';

export function SiteDetailScreen(): ReactElement {
  const { t } = useTranslation('labels');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSiteDetail(id);
  return (
    <QueryScreen title={t('entity.site')} query={query}>
      {(detail) => <SiteTabs key={id} detail={detail} />}
    </QueryScreen>
  );
}
