import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteMessageButton } from '@/components/Message/DeleteMessageButton';
import { PhotoThumbnail } from '@/components/Photo/PhotoThumbnail';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { FILLS, RADII, SPACING } from '@/constants/theme';
import { isActivePhoto } from '@/domain/records/photo';
import { createStyles } from '@/hooks/theme/createStyles';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';
import { useSession } from '@/hooks/useSession';
import type { ThreadMessage } from '@/services/queries/messages';
import type { RecordSyncState } from '@/services/sync/queue/queue-state';

const PHOTO_SIZE = 200;
const AVATAR_SIZE = 34;

const STATE_ICONS: Record<RecordSyncState, IconName> = {
  queued: 'time-outline',
  synced: 'checkmark',
  attention: 'alert-circle',
};

export function MessageBubble({ message, authorName, photo }: ThreadMessage): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const syncState = useRecordSyncState('message', message.id);
  const isOwn = message.authorId === useSession().user.id;
  const name = authorName ?? t('unknownAuthor');
  const noteColor = isOwn ? 'onFill' : 'secondary';
  const isPhotoShown = photo !== null && isActivePhoto(photo);
  return (
    <View role="article" style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <Avatar name={name} size={AVATAR_SIZE} />}
      {syncState !== 'synced' && <DeleteMessageButton messageId={message.id} />}
      <View style={[styles.bubble, isOwn ? [styles.own, styles[syncState]] : styles.received]}>
        {!isOwn && (
          <AppText variant="captionStrong" color="accent">
            {name}
          </AppText>
        )}
        {isPhotoShown && <PhotoThumbnail photo={photo} size={PHOTO_SIZE} />}
        {message.photoId !== null && !isPhotoShown && (
          <AppText variant="caption" color={noteColor}>
            {t(photo ? 'photoVoided' : 'photoMissing')}
          </AppText>
        )}
        {message.text !== '' && (
          <AppText selectable color={isOwn ? 'onFill' : 'ink'}>
            {message.text}
          </AppText>
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color={noteColor}>
            {formatTime(message.sentAt)}
          </AppText>
          {isOwn && (
            <>
              <Icon name={STATE_ICONS[syncState]} size={14} color="onFill" />
              <AppText variant="captionStrong" color="onFill">
                {t(`state.${syncState}`)}
              </AppText>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginBottom: SPACING.sm },
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.dialog,
  },
  received: { borderBottomLeftRadius: SPACING.xs, backgroundColor: colors.card },
  own: { borderBottomRightRadius: SPACING.xs },
  synced: { backgroundColor: FILLS.blue },
  queued: { backgroundColor: FILLS.slate },
  attention: { backgroundColor: FILLS.red },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
}));
