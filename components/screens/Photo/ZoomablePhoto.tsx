import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import { EmptyState } from '@/components/State/EmptyState';
import { LoadingState } from '@/components/State/LoadingState';
import { FIXED_COLORS } from '@/constants/theme';
import type { Photo } from '@/domain/records/photo';
import { usePhotoUri } from '@/hooks/usePhotoUri';

const MAX_SCALE = 5;
const CAMERA_ASPECT_RATIO = 3 / 4;

/** Fills its parent. A pinch or a double tap zooms. */
export function ZoomablePhoto({ photo }: { readonly photo: Photo }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { uri, isLoading } = usePhotoUri(photo, 'full');
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(CAMERA_ASPECT_RATIO);
  if (!uri && !isLoading) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common:missingRecord.title')}
        message={t(photo.remoteUrl ? 'viewer.notDownloaded' : 'viewer.notUploaded')}
      />
    );
  }
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      {uri ? (
        <ResumableZoom extendGestures maxScale={MAX_SCALE}>
          <Image
            accessible
            accessibilityLabel={photo.caption || t('title')}
            source={{ uri }}
            contentFit="contain"
            // A bitmap scaled down to the view would blur when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={fitContainer(aspectRatio, stageSize)}
          />
        </ResumableZoom>
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
});
