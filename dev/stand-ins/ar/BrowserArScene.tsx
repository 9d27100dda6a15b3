import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { castSceneRay, createSceneCamera, type SceneSize } from '@/dev/stand-ins/ar/pole-scene';
import { PoleDrawing } from '@/dev/stand-ins/ar/PoleDrawing';
import { useDeviceStore } from '@/dev/stand-ins/device-store';
import type { ArSceneProps } from '@/services/device/ar';

const PLANE_DETECTION_DELAY_MS = 800;

export function BrowserArScene({
  ref,
  points,
  onTrackingChange,
  onPlaneDetected,
}: ArSceneProps): ReactElement {
  const poleDistanceM = useDeviceStore((state) => state.poleDistanceM);
  const isArBroken = useDeviceStore((state) => state.isArBroken);
  const [size, setSize] = useState<SceneSize>({ width: 0, height: 0 });
  const [isPlaneDetected, setIsPlaneDetected] = useState(false);
  const camera = createSceneCamera(size, poleDistanceM);

  useImperativeHandle(ref, () => ({ castRay: async (x, y) => castSceneRay(camera, { x, y }) }));

  const startTracking = useEffectEvent(() => onTrackingChange('limited'));
  const detectPlane = useEffectEvent(() => {
    setIsPlaneDetected(true);
    onTrackingChange('normal');
    onPlaneDetected();
  });
  useEffect(() => {
    startTracking();
    const timer = setTimeout(() => detectPlane(), PLANE_DETECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isArBroken) {
    throw new Error('The AR scene failed because isArBroken is set.');
  }
  return (
    <View
      testID="ar-scene"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.height > 0 && (
        <PoleDrawing
          camera={camera}
          poleDistanceM={poleDistanceM}
          isPlaneDetected={isPlaneDetected}
          points={points}
        />
      )}
    </View>
  );
}
