import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/records/photo';
import { usePhotos } from '@/hooks/photos/usePhotos';

/** Steps through the photos of the same record, without a return to its screen. */
export function PhotoPager({ photo }: { readonly photo: Photo }): ReactElement | null {
  const { t } = useTranslation('photos');
  const photos = usePhotos({ parentType: photo.parentType, parentId: photo.parentId });
  const index = photos.findIndex(({ id }) => id === photo.id);
  if (index === -1 || photos.length < 2) {
    return null;
  }
  const showPhoto = (offset: number): void =>
    router.setParams({ id: photos.at((index + offset) % photos.length)?.id });
  return (
    <View style={styles.pager}>
      <IconButton icon="arrow-back" label={t('viewer.previous')} onPress={() => showPhoto(-1)} />
      <AppText variant="bodyStrong" aria-live="polite">
        {t('viewer.index', { number: index + 1, total: photos.length })}
      </AppText>
      <IconButton icon="arrow-forward" label={t('viewer.next')} onPress={() => showPhoto(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
