import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import type { DraftSaver } from '@/services/surveys/draft-saver';

type SaveStatusProps = { readonly saver: DraftSaver };

export function SaveIndicator({ saver }: SaveStatusProps): ReactElement {
  const { t } = useTranslation('survey');
  const status = useStore(saver.status);
  return (
    <AppText variant="caption" color={status === 'failed' ? 'error' : 'secondary'}>
      {t(`save.${status}`)}
    </AppText>
  );
}

/** While the last changes are not stored, says so, and asks before the screen closes. */
export function SaveFailureBanner({ saver }: SaveStatusProps): ReactElement | null {
  const { t } = useTranslation(['survey', 'common']);
  const hasFailed = useStore(saver.status, (status) => status === 'failed');
  useUnsavedChangesGuard(hasFailed);
  return hasFailed ? (
    <Banner tone="error" title={t('save.failedTitle')} message={t('save.failedMessage')}>
      <Button variant="secondary" label={t('common:retry')} onPress={() => saver.flushChanges()} />
    </Banner>
  ) : null;
}
