import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import type { SiteImport } from '@/hooks/office/useSiteImport';
import { useSyncStatus } from '@/hooks/useSyncStatus';

type ImportNoticeProps = { readonly siteImport: SiteImport };

/** Says why the last request failed, or why the next one would. */
export function ImportNotice({ siteImport }: ImportNoticeProps): ReactElement | null {
  const { t } = useTranslation(['office', 'common']);
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (siteImport.errorText) {
    return (
      <Banner tone="error" title={t('import.failed')} message={siteImport.errorText}>
        <Button variant="secondary" label={t('common:retry')} onPress={siteImport.retryRequest} />
      </Banner>
    );
  }
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('needsConnection')}
      message={t('import.offline')}
    />
  );
}
