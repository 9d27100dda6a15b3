import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from '@/services/device/camera';
import { createPermission } from '@/services/device/native/permission';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'pdf417',
    'aztec',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
  ],
};

function CameraPreview({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onBarcode && SCANNER_SETTINGS}
      // On Android, `data` is ML Kit's display text, which drops parts of structured payloads.
      onBarcodeScanned={
        onBarcode && (({ raw, data, type }) => onBarcode({ payload: raw || data, format: type }))
      }
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const nativeCamera: CameraService = {
  permission: createPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Preview: CameraPreview,
};
