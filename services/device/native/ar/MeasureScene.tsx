import {
  ViroARPlaneSelector,
  ViroARScene,
  ViroMaterials,
  ViroPolyline,
  ViroSphere,
  ViroTrackingStateConstants,
  type ViroTrackingState,
} from '@reactvision/react-viro';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { BRAND_COLORS } from '@/constants/logo';
import type { ArSceneProps, ArTrackingState } from '@/services/device/ar';
import { castRay, type SceneNavigator } from '@/services/device/native/ar/cast-ray';

type MeasureSceneProps = ArSceneProps & { readonly navigator: SceneNavigator };

const TRACKING_STATES: Readonly<Record<ViroTrackingState, ArTrackingState>> = {
  [ViroTrackingStateConstants.TRACKING_UNAVAILABLE]: 'unavailable',
  [ViroTrackingStateConstants.TRACKING_LIMITED]: 'limited',
  [ViroTrackingStateConstants.TRACKING_NORMAL]: 'normal',
};

const POINT_RADIUS_M = 0.08;
const LINE_THICKNESS_M = 0.03;

ViroMaterials.createMaterials({
  measurePoint: { lightingModel: 'Constant', diffuseColor: BRAND_COLORS.blue },
  measureLine: { lightingModel: 'Constant', diffuseColor: BRAND_COLORS.white },
});

export function MeasureScene({
  ref,
  navigator,
  points,
  onTrackingChange,
  onPlaneDetected,
}: MeasureSceneProps): ReactElement {
  const sceneRef = useRef<ViroARScene>(null);
  const planesRef = useRef<ViroARPlaneSelector>(null);

  useImperativeHandle(ref, () => ({
    async castRay(x, y) {
      if (!sceneRef.current) throw new Error('castRay was called on an unmounted scene');
      return castRay({ navigator, scene: sceneRef.current }, x, y);
    },
  }));

  return (
    <ViroARScene
      ref={sceneRef}
      anchorDetectionTypes={['planesHorizontal']}
      onTrackingUpdated={(state) => onTrackingChange(TRACKING_STATES[state])}
      onAnchorFound={(anchor) => {
        planesRef.current?.handleAnchorFound(anchor);
        if (anchor.type === 'plane') onPlaneDetected();
      }}
      onAnchorUpdated={(anchor) => planesRef.current?.handleAnchorUpdated(anchor)}
      onAnchorRemoved={(anchor) => anchor && planesRef.current?.handleAnchorRemoved(anchor)}
    >
      <ViroARPlaneSelector ref={planesRef} disableClickSelection />
      {points.map((point, index) => (
        <ViroSphere
          key={index}
          position={[...point]}
          radius={POINT_RADIUS_M}
          materials={['measurePoint']}
        />
      ))}
      {points.length > 1 && (
        <ViroPolyline
          points={points.map((point) => [...point])}
          thickness={LINE_THICKNESS_M}
          materials={['measureLine']}
        />
      )}
    </ViroARScene>
  );
}
