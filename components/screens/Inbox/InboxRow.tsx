import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { Touchable } from '@/components/Button/Touchable';
import { useRowStyles } from '@/components/Card/row-styles';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import type { IconName } from '@/constants/icon-name';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import { markNotificationRead } from '@/services/notifications/mark-read';
import { findNotificationRoute, type InboxItem } from '@/services/queries/notifications';

type Heading = { readonly icon: IconName; readonly title: string };

function getHeading({ notification, actorName }: InboxItem, t: TFunction<'messages'>): Heading {
  const { kind, jobStatus } = notification;
  if (kind === 'sync_error') {
    return { icon: 'cloud-offline', title: t('inbox.syncError') };
  }
  if (kind === 'message') {
    const name = actorName ?? t('unknownAuthor');
    return { icon: 'chatbubble', title: t('inbox.message', { name }) };
  }
  if (jobStatus === 'approved' || jobStatus === 'returned' || jobStatus === 'cancelled') {
    return { icon: JOB_STATUS_APPEARANCES[jobStatus].icon, title: t(`inbox.review.${jobStatus}`) };
  }
  return { icon: 'clipboard', title: t('inbox.assignment') };
}

export function InboxRow({ item }: { readonly item: InboxItem }): ReactElement {
  const { t } = useTranslation('messages');
  const { t: translateLabel } = useTranslation('labels');
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const router = useRouter();
  const { store } = useSession();
  const { notification, siteName, jobType } = item;
  const timeAgo = useTimeAgo(notification.createdAt);
  const { id, kind, refId, read: isRead } = notification;
  const { icon, title } = getHeading(item, t);
  const subject =
    kind === 'sync_error'
      ? t('inbox.syncErrorDetail')
      : [siteName, jobType && translateLabel(`jobType.${jobType}`)].filter(Boolean).join(' · ');
  const excerpt = notification.excerpt || (kind === 'message' ? t('photo') : '');

  const { runAction: openRecord } = useAction(async () => {
    const route = await findNotificationRoute(store.db, notification);
    router.navigate(route ?? { pathname: '/notification', params: { kind, refId } });
    await markNotificationRead(store, id);
  });

  return (
    <View style={styles.row}>
      <Touchable onPress={openRecord} style={[rowStyles.row, styles.link]}>
        <View>
          <Avatar icon={icon} />
          {!isRead && <View style={styles.unreadDot} />}
        </View>
        <View style={rowStyles.body}>
          <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
          {subject !== '' && (
            <AppText variant="captionStrong" color="secondary" numberOfLines={2}>
              {subject}
            </AppText>
          )}
          {excerpt !== '' && (
            <AppText color={isRead ? 'secondary' : 'ink'} numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
          <AppText variant="caption" color="secondary">
            {timeAgo}
          </AppText>
        </View>
      </Touchable>
      {!isRead && (
        <IconButton
          variant="tinted"
          icon="checkmark-done"
          label={t('inbox.markRead', { title })}
          onPress={() => markNotificationRead(store, id)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.lg,
    backgroundColor: colors.card,
  },
  link: { flex: 1, alignItems: 'flex-start', paddingRight: SPACING.xs },
  unreadDot: {
    position: 'absolute',
    right: 0,
    width: 14,
    height: 14,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: FIXED_COLORS.badge,
  },
}));
