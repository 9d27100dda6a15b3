import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { ScanReticle } from '@/components/Capture/ScanReticle';
import { Viewfinder } from '@/components/Capture/Viewfinder';
import { PermissionBlocked } from '@/components/Permission/PermissionBlocked';
import { Banner } from '@/components/Status/Banner';
import { SPACING } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { usePermission } from '@/hooks/usePermission';
import type { BarcodeRead } from '@/services/device/camera';

type BarcodeCameraProps = {
  readonly guidance: string;
  readonly onBarcode: (read: BarcodeRead) => void;
};

export function BarcodeCamera({ guidance, onBarcode }: BarcodeCameraProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { camera } = useDevice();
  const permissionStatus = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permissionStatus === 'denied') {
    return (
      <ScrollView>
        <PermissionBlocked permission="camera" />
      </ScrollView>
    );
  }
  if (hasFailed) {
    return (
      <ScrollView>
        <Banner tone="error" title={t('scan.failed.title')} message={t('scan.failed.message')}>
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
          isTorchOn={isTorchOn}
          onBarcode={onBarcode}
          onError={() => setHasFailed(true)}
        />
      )}
      <ScanReticle />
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
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
