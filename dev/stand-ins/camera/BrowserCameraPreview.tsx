import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { captureJpeg, capturePixels, type FrameSource } from '@/dev/stand-ins/camera/capture-frame';
import { decodeBarcode } from '@/dev/stand-ins/camera/decode-barcode';
import { DRAWN_SCENE_URI } from '@/dev/stand-ins/camera/drawn-scene';
import { useWebcam } from '@/dev/stand-ins/camera/useWebcam';
import { getDeviceState } from '@/dev/stand-ins/device-store';
import { FILL_STYLE } from '@/dev/stand-ins/fill-style';
import { sampleSensor } from '@/dev/stand-ins/sample-sensor';
import type { BarcodeRead, CameraPreviewProps } from '@/services/device/camera';

async function findBarcode(source: FrameSource): Promise<BarcodeRead | null> {
  const { barcodeInView } = getDeviceState();
  if (barcodeInView) return barcodeInView;
  const hasVideoFrame = source instanceof HTMLVideoElement && source.videoWidth > 0;
  return hasVideoFrame ? decodeBarcode(capturePixels(source)) : null;
}

export function BrowserCameraPreview({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement | null {
  const webcam = useWebcam();
  const [source, setSource] = useState<FrameSource | null>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!source) throw new Error('takePicture was called before onReady');
      return captureJpeg(source);
    },
  }));

  const scanFrame = useEffectEvent(() => {
    if (!source || !onBarcode) return;
    findBarcode(source).then((read) => {
      if (read && source.isConnected) onBarcode(read);
    }, onError);
  });
  useEffect(() => sampleSensor(() => scanFrame()), []);

  const attachStream = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video && webcam instanceof MediaStream) video.srcObject = webcam;
    },
    [webcam],
  );

  function handleLoad(event: SyntheticEvent<FrameSource>): void {
    setSource(event.currentTarget);
    onReady?.();
  }

  const style = { ...FILL_STYLE, filter: isTorchOn ? 'brightness(1.25)' : undefined };
  if (webcam === 'opening') return null;
  if (webcam === 'unavailable') {
    return <img src={DRAWN_SCENE_URI} alt="" onLoad={handleLoad} style={style} />;
  }
  return (
    <video
      ref={attachStream}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={handleLoad}
      style={style}
    />
  );
}
