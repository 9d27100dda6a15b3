import { useEffect } from 'react';
import type { FindCurrentSite } from '@/dev/panel/current-site';
import { setDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';

const POLL_INTERVAL_MS = 1_000;

/** Puts a phone without a position at the first site opened, so that GPS works with no set-up. */
export function useInitialPosition(findCurrentSite: FindCurrentSite): void {
  const isEnabled = useDeviceStore((state) => state.position === null && !state.isPanelHidden);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(async () => {
      const site = await findCurrentSite();
      if (site) setDeviceState({ position: { lat: site.lat, lng: site.lng } });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, findCurrentSite]);
}
