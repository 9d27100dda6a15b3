import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { PHOTO_TILE_SIZE } from '@/components/Photo/PhotoImage';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { PHOTO_SOURCES, type PhotoSource } from '@/domain/records/photo';
import { createStyles } from '@/hooks/theme/createStyles';
import { useAction } from '@/hooks/useAction';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'images-outline' } as const;

type AddPhotoTilesProps = {
  /** Without it, the tiles are disabled. */
  readonly onAdd?: (source: PhotoSource) => Promise<unknown>;
};

function AddPhotoTile({
  source,
  onAdd,
}: AddPhotoTilesProps & { readonly source: PhotoSource }): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const styles = useStyles();
  const { runAction, isRunning } = useAction(() => onAdd?.(source));
  return (
    <Touchable
      aria-label={t(`add.${source}`)}
      aria-busy={isRunning}
      disabled={!onAdd}
      onPress={runAction}
      style={styles.tile}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name={SOURCE_ICONS[source]} size={26} />
      )}
      <AppText variant="captionStrong" color="accent">
        {source === 'camera' ? t('add.camera') : t('labels:photoSource.gallery')}
      </AppText>
    </Touchable>
  );
}

/** The camera and gallery tiles at the end of a row of thumbnails. */
export function AddPhotoTiles({ onAdd }: AddPhotoTilesProps): ReactElement[] {
  return PHOTO_SOURCES.map((source) => <AddPhotoTile key={source} source={source} onAdd={onAdd} />);
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.accentTint,
  },
}));
