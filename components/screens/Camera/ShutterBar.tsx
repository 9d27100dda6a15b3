import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Touchable } from '@/components/Button/Touchable';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { Icon } from '@/components/Text/Icon';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { PendingPhoto } from '@/domain/photos/pending-photo';
import { createStyles } from '@/hooks/theme/createStyles';
import { useAction, type Action } from '@/hooks/useAction';

const SHUTTER_SIZE = 76;

type ShutterBarProps = {
  readonly lastPhoto: PendingPhoto | undefined;
  readonly isReady: boolean;
  readonly onEditPhoto: (photo: PendingPhoto) => void;
  readonly onShoot: Action;
  readonly onDone: () => void;
};

export function ShutterBar({
  lastPhoto,
  isReady,
  onEditPhoto,
  onShoot,
  onDone,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { runAction: takeShot, isRunning: isShooting } = useAction(onShoot);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label={t('camera.addCaption')}
            onPress={() => onEditPhoto(lastPhoto)}
            style={styles.lastPhoto}
          >
            <PhotoImage file={{ fileId: lastPhoto.id, remoteUrl: null }} size={TOUCH_TARGET} />
            <Icon name="create-outline" />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={!isReady || isShooting}
        onPress={takeShot}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.side}>
        {/* Closing the camera during an exposure would lose that shot. */}
        <Button
          variant={lastPhoto ? 'primary' : 'secondary'}
          label={t('common:done')}
          isDisabled={isShooting}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  side: { flex: 1 },
  lastPhoto: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: colors.ink,
  },
  shutterCenter: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.icon },
}));
