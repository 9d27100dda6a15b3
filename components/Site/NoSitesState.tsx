import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/State/EmptyState';
import { isOfficeRole } from '@/domain/records/user';
import { useSession } from '@/hooks/useSession';

/** The state of a new org. It leads the office to add or import sites. */
export function NoSitesState(): ReactElement {
  const { t } = useTranslation('sites');
  const { user } = useSession();
  if (!isOfficeRole(user.role)) {
    return (
      <EmptyState icon="business-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <EmptyState icon="business-outline" title={t('empty.title')} message={t('empty.officeMessage')}>
      <Button
        icon="add"
        label={t('newSite')}
        onPress={() => router.navigate('/office/site-editor')}
      />
      <Button
        variant="secondary"
        icon="document-attach-outline"
        label={t('importSites')}
        onPress={() => router.navigate('/office/import')}
      />
      {user.role === 'admin' && (
        <Button
          variant="link"
          label={t('inviteTeam')}
          onPress={() => router.navigate('/admin/people')}
        />
      )}
    </EmptyState>
  );
}
