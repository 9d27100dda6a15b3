import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LiveCamera } from '@/components/Capture/LiveCamera';
import { Chip } from '@/components/Input/Chip';
import { Screen } from '@/components/Layout/Screen';
import { PhotoDetailsSheet } from '@/components/Photo/PhotoDetailsSheet';
import { ShutterBar } from '@/components/screens/Camera/ShutterBar';
import { SPACING } from '@/constants/theme';
import type { PendingPhoto } from '@/domain/photos/pending-photo';
import { PHOTO_CATEGORIES } from '@/domain/records/photo';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { cameraRoute, type CameraInput } from '@/hooks/photos/cameraRoute';
import { useCameraShots } from '@/hooks/photos/useCameraShots';

type CameraToolProps = { readonly input: CameraInput; readonly onClose: () => void };

function CameraTool({ input, onClose }: CameraToolProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const isFocused = useIsFocused();
  const position = useRecentPosition();
  const { cameraRef, photos, takeShot, editPhoto } = useCameraShots(input, onClose);
  const [isReady, setIsReady] = useState(false);
  const [category, setCategory] = useState(input.category);
  const [editedPhoto, setEditedPhoto] = useState<PendingPhoto | null>(null);
  const categories = [...new Set([input.category, ...PHOTO_CATEGORIES])];

  function saveEditedPhoto(photo: PendingPhoto): Promise<void> {
    setEditedPhoto(null);
    return editPhoto(photo);
  }

  return (
    <Screen
      title={input.title ?? t('camera.title')}
      subtitle={t(position ? 'camera.tagged' : 'camera.untagged')}
      footer={
        <ShutterBar
          lastPhoto={photos.at(-1)}
          isReady={isReady}
          onEditPhoto={setEditedPhoto}
          onShoot={() => takeShot({ category, position })}
          onDone={onClose}
        />
      }
    >
      <View style={styles.camera}>
        {isFocused && (
          <LiveCamera
            ref={cameraRef}
            guidance={t('camera.saved', { count: photos.length })}
            failureMessage={t('camera.failed')}
            onReady={() => setIsReady(true)}
          />
        )}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('category')}
        showsHorizontalScrollIndicator={false}
        style={styles.categoryBar}
        contentContainerStyle={styles.categories}
      >
        {categories.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`labels:photoCategory.${value}`)}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ScrollView>
      {editedPhoto && (
        <PhotoDetailsSheet
          photo={editedPhoto}
          onDone={(details) => saveEditedPhoto({ ...editedPhoto, ...details })}
        />
      )}
    </Screen>
  );
}

export function CameraScreen(): ReactElement | null {
  const request = cameraRoute.useRequest();
  return request && <CameraTool input={request.input} onClose={() => request.complete()} />;
}

const styles = StyleSheet.create({
  camera: { flex: 1, paddingHorizontal: SPACING.lg },
  categoryBar: { flexGrow: 0, flexShrink: 0 },
  categories: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
