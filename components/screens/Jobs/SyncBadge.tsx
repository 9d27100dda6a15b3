import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { MAX_FONT_SCALES, SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useConflicts } from '@/hooks/history/useConflicts';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { SyncStatus } from '@/services/sync/sync-status';

const APPEARANCES = {
  attention: { icon: 'alert-circle', color: 'error' },
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  failed: { icon: 'cloud-offline-outline', color: 'warning' },
  offline: { icon: 'cloud-offline-outline', color: 'secondary' },
  firstSync: { icon: 'cloud-download-outline', color: 'accent' },
  synced: { icon: 'cloud-done-outline', color: 'success' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function selectBadgeState(status: SyncStatus, attentionCount: number): keyof typeof APPEARANCES {
  if (attentionCount > 0) {
    return 'attention';
  }
  if (status.pendingCount > 0) {
    return 'pending';
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.lastError) {
    return 'failed';
  }
  return status.hasCompletedFirstSync ? 'synced' : 'firstSync';
}

export function SyncBadge(): ReactElement {
  const { t } = useTranslation('jobs');
  const status = useSyncStatus();
  const { pendingCount, lastSyncAt } = status;
  const attentionCount = status.attentionCount + useConflicts().conflicts.length;
  const timeAgo = useTimeAgo(lastSyncAt);
  const lastSyncText = lastSyncAt ? t('sync.lastSync', { time: timeAgo }) : t('sync.never');
  const state = selectBadgeState(status, attentionCount);
  const { icon, color } = APPEARANCES[state];
  return (
    <Touchable
      accessibilityHint={t('sync.hint')}
      onPress={() => router.navigate('/queue')}
      style={styles.badge}
    >
      <View style={styles.texts}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          variant="captionStrong"
          color={color}
          style={styles.text}
        >
          {t(`sync.${state}`, { count: state === 'attention' ? attentionCount : pendingCount })}
          {state === 'attention' &&
            pendingCount > 0 &&
            ` · ${t('sync.pending', { count: pendingCount })}`}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          variant="caption"
          color="secondary"
          style={styles.text}
        >
          {lastSyncText}
        </AppText>
      </View>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  text: { textAlign: 'right' },
});
