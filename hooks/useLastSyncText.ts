import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function useLastSyncText(): string {
  const { t } = useTranslation('profile');
  const { formatDateTime } = useDateFormat();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  return lastSyncAt ? t('lastSync', { time: formatDateTime(lastSyncAt) }) : t('neverSynced');
}
