import { lazy, Suspense, type ReactElement } from 'react';
import type { ArSceneProps, ArService } from '@/services/device/ar';

const SUPPORT_ATTEMPT_COUNT = 10;
const SUPPORT_RETRY_DELAY_MS = 200;

// Importing Viro calls its native modules, so only the AR screen imports it, never start-up.
const LazyNavigator = lazy(async () => ({
  default: (await import('@/services/device/native/ar/ArNavigator')).ArNavigator,
}));

function ArScene(props: ArSceneProps): ReactElement {
  return (
    <Suspense>
      <LazyNavigator {...props} />
    </Suspense>
  );
}

async function isSupported(): Promise<boolean> {
  for (let attempt = 0; attempt < SUPPORT_ATTEMPT_COUNT; attempt += 1) {
    try {
      const { isARSupportedOnDevice } = await import('@reactvision/react-viro');
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      // Android rejects with UNSUPPORTED, UNKNOWN or, while ARCore is still checking, TRANSIENT.
      if (!(error instanceof Error && error.message === 'TRANSIENT')) return false;
      await new Promise((resolve) => setTimeout(resolve, SUPPORT_RETRY_DELAY_MS));
    }
  }
  return false;
}

export const nativeAr: ArService = { isSupported, Scene: ArScene };
