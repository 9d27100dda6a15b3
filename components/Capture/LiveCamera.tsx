import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { Viewfinder } from '@/components/Capture/Viewfinder';
import { PermissionBlocked } from '@/components/Permission/PermissionBlocked';
import { Banner } from '@/components/Status/Banner';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { usePermission } from '@/hooks/usePermission';
import type { CameraPreviewProps } from '@/services/device/camera';

type LiveCameraProps = Pick<CameraPreviewProps, 'ref' | 'onBarcode' | 'onReady'> & {
  readonly guidance: string;
  /** What to do if the camera does not start. */
  readonly failureMessage: string;
  /** Drawn over the image. */
  readonly children?: ReactNode;
};

/** The camera image with its torch button, or the reason why there is none. */
export function LiveCamera({
  guidance,
  failureMessage,
  children,
  ...previewProps
}: LiveCameraProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { camera } = useDevice();
  const permissionStatus = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permissionStatus === 'denied') {
    return (
      <ScrollView style={styles.emptyFrame} contentContainerStyle={styles.notice}>
        <PermissionBlocked permission="camera" />
      </ScrollView>
    );
  }
  if (hasFailed) {
    return (
      <ScrollView style={styles.emptyFrame} contentContainerStyle={styles.notice}>
        <Banner tone="error" title={t('scan.failed.title')} message={failureMessage}>
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={() => setHasFailed(false)}
          />
        </Banner>
      </ScrollView>
    );
  }
  return (
    <Viewfinder guidance={guidance}>
      {permissionStatus === 'granted' && (
        <camera.Preview
          {...previewProps}
          isTorchOn={isTorchOn}
          onError={() => setHasFailed(true)}
        />
      )}
      {children}
      <View style={styles.torch}>
        <IconButton
          variant="floating"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  emptyFrame: { borderRadius: RADII.banner, backgroundColor: FIXED_COLORS.darkSurface },
  notice: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
