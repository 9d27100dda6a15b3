import {
  evaluateReading,
  MAX_FIX_AGE_MS,
  type ReadingEvaluation,
  type ReceivedReading,
} from '@/domain/geo/gps-fix';
import type { DeviceServices } from '@/services/device/device-services';
import type { LocationService, PositionReading } from '@/services/device/location';
import type { Unsubscribe } from '@/services/device/subscription';

export const FIX_TIMEOUT_MS = 30_000;

/** What only the phone's settings can resolve. */
type SettingsProblem = 'denied' | 'disabled' | 'approximate';

export type FixState =
  ReadingEvaluation | { readonly status: SettingsProblem | 'searching' | 'unavailable' };

export type LocationDevice = Pick<DeviceServices, 'location' | 'system'>;

async function findSettingsProblem(location: LocationService): Promise<SettingsProblem | null> {
  // First, because iOS also reports the permission as denied while location is switched off.
  if (!(await location.isEnabled())) {
    return 'disabled';
  }
  if ((await location.permission.getStatus()) !== 'granted') {
    return 'denied';
  }
  return (await location.isApproximate()) ? 'approximate' : null;
}

/**
 * Reports the state of the GPS until it is unsubscribed, and never prompts. After a settings
 * problem it starts again when the app returns to the foreground.
 */
export function watchFix(
  { location, system }: LocationDevice,
  listener: (state: FixState) => void,
): Unsubscribe {
  let isStopped = false;
  let settingsProblem: SettingsProblem | null = null;
  let previousReading: ReceivedReading | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unwatchPosition: Unsubscribe | undefined;

  function reportState(state: FixState): void {
    if (isStopped) {
      return;
    }
    clearTimeout(timer);
    if (state.status === 'ready') {
      timer = setTimeout(() => reportState({ status: 'searching' }), MAX_FIX_AGE_MS);
    } else if (state.status === 'searching') {
      timer = setTimeout(() => reportState({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    }
    listener(state);
  }

  function handleReading(position: PositionReading): void {
    const reading = { ...position, receivedAtMs: system.getTimeMs() };
    reportState(evaluateReading(reading, previousReading));
    previousReading = reading;
  }

  async function startWatch(): Promise<void> {
    settingsProblem = null;
    reportState({ status: 'searching' });
    try {
      settingsProblem = await findSettingsProblem(location);
      if (settingsProblem) {
        reportState({ status: settingsProblem });
        return;
      }
      unwatchPosition = await location.watchPosition(handleReading);
      if (isStopped) {
        unwatchPosition();
      }
    } catch {
      reportState({ status: 'unavailable' });
    }
  }

  const unwatchForeground = system.watchForeground((isForeground) => {
    if (isForeground && settingsProblem) {
      void startWatch();
    }
  });
  void startWatch();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unwatchForeground();
    unwatchPosition?.();
  };
}
