import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { useAuth } from '@/hooks/useAuth';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { confirmAction } from '@/store/dialog-store';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const router = useRouter();
  const { system } = useDevice();
  const { signOut } = useAuth();
  const { user, sync } = useSession();

  async function confirmSignOut(): Promise<void> {
    // The published counts trail a save briefly.
    await sync.refreshCounts();
    const { pendingCount, attentionCount } = sync.status.getState();
    const unsyncedCount = pendingCount + attentionCount;
    const isConfirmed = await confirmAction({
      title: t('signOut.title', { count: unsyncedCount }),
      message: t(unsyncedCount > 0 ? 'signOut.unsyncedMessage' : 'signOut.syncedMessage'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Section title={t('account')} footnote={t('version', { version: system.appVersion })}>
      <RowGroup>
        <ValueRow label={t('auth:email')} value={user.email ?? ''} />
        <LinkRow
          icon="key-outline"
          label={t('auth:changePassword.title')}
          onPress={() => router.navigate('/change-password')}
        />
        <LinkRow
          variant="destructive"
          icon="log-out-outline"
          label={t('signOut.label')}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </Section>
  );
}
