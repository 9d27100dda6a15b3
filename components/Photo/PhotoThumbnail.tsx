import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { UPLOAD_APPEARANCES } from '@/components/Photo/upload-appearances';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { FILLS, FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/records/photo';
import { usePhotoUploadState } from '@/hooks/usePhotoUploadState';

type PhotoThumbnailProps = { readonly photo: Photo; readonly size?: number };

/** Shows the upload state, and opens the viewer. */
export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const uploadState = usePhotoUploadState(photo);
  const { fill, icon } = UPLOAD_APPEARANCES[uploadState];
  const name = photo.caption || t(`labels:photoCategory.${photo.category}`);
  return (
    <Touchable
      aria-label={`${t('thumbnail', { name })}, ${t(`upload.${uploadState}`)}`}
      onPress={() => router.navigate(`/photo/${photo.id}`)}
      style={styles.thumbnail}
    >
      <PhotoImage file={photo} size={size} />
      <View style={[styles.badge, { backgroundColor: FILLS[fill] }]}>
        <Icon name={icon} size={14} color="onFill" />
      </View>
      {photo.caption !== '' && (
        <AppText variant="caption" color="onFill" numberOfLines={1} style={styles.caption}>
          {photo.caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: RADII.input },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.round,
  },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACING.xs,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
