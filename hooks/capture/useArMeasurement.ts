import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import {
  measureHeight,
  type BasePoint,
  type HeightMeasurement,
  type HeightProblem,
} from '@/domain/ar/measure-height';
import type { ArSceneHandle, ArSceneProps, ArTrackingState } from '@/services/device/ar';

type TapProblem = HeightProblem | 'noGround' | 'tapFailed';
type Step = 'findGround' | 'trackingLost' | 'tapBase' | 'tapTop' | 'review';

type Progress = {
  readonly base?: BasePoint;
  readonly measurement?: HeightMeasurement;
  readonly problem?: TapProblem;
};

type ArMeasurement = Progress & {
  readonly step: Step;
  readonly sceneProps: ArSceneProps;
  readonly handleTap: (x: number, y: number) => Promise<void>;
  readonly resetPoints: () => void;
};

export function useArMeasurement(): ArMeasurement {
  const sceneRef = useRef<ArSceneHandle>(null);
  const [trackingState, setTrackingState] = useState<ArTrackingState>('unavailable');
  const [hasPlane, setHasPlane] = useState(false);
  const [progress, setProgress] = useState<Progress>({});
  const { base, measurement } = progress;

  function getStep(): Step {
    if (measurement) {
      return 'review';
    }
    if (!hasPlane) {
      return 'findGround';
    }
    if (trackingState !== 'normal') {
      return 'trackingLost';
    }
    return base ? 'tapTop' : 'tapBase';
  }
  const step = getStep();

  async function evaluateTap(x: number, y: number): Promise<Progress> {
    const raycast = await sceneRef.current?.castRay(x, y).catch(() => null);
    if (!raycast) {
      return { base, problem: 'tapFailed' };
    }
    if (base) {
      const result = measureHeight(base, raycast.ray);
      return 'problem' in result ? { base, ...result } : { base, measurement: result };
    }
    return raycast.planeHit
      ? { base: { position: raycast.planeHit, cameraPosition: raycast.ray.origin } }
      : { problem: 'noGround' };
  }

  async function handleTap(x: number, y: number): Promise<void> {
    if (step === 'tapBase' || step === 'tapTop') {
      const nextProgress = await evaluateTap(x, y);
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(nextProgress.problem ? Warning : Success);
      setProgress(nextProgress);
    }
  }

  return {
    ...progress,
    step,
    sceneProps: {
      ref: sceneRef,
      points: [base?.position, measurement?.top].filter((point) => point !== undefined),
      onTrackingChange: setTrackingState,
      onPlaneDetected: () => setHasPlane(true),
    },
    handleTap,
    resetPoints: () => setProgress({}),
  };
}
