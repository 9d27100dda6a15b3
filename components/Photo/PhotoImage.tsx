import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Text/Icon';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { PhotoFile } from '@/services/photos/photo-library';

/** Three tiles fit in a card on the narrowest phone. */
const PHOTO_TILE_SIZE = 92;

type PhotoImageProps = { readonly file: PhotoFile; readonly size?: number };

/** A square thumbnail. It never decodes the full image. */
export function PhotoImage({ file, size = PHOTO_TILE_SIZE }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { uri, isLoading } = usePhotoUri(file, 'thumb');
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image alt="" source={{ uri }} recyclingKey={file.fileId} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isLoading ? 'image-outline' : 'cloud-offline-outline'} color="placeholder" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.track,
  },
}));
