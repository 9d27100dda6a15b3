import { useEffect, useState, type ReactElement } from 'react';
import { BarcodeControls } from '@/dev/panel/BarcodeControls';
import { CheckboxControl, NumberControl } from '@/dev/panel/controls';
import type { FindCurrentSite } from '@/dev/panel/current-site';
import { LocationControls } from '@/dev/panel/LocationControls';
import { PermissionControls } from '@/dev/panel/PermissionControls';
import { useInitialPosition } from '@/dev/panel/useInitialPosition';
import { useDeviceStore } from '@/dev/stand-ins/device-store';
import './panel.css';

type DevPanelProps = { readonly findCurrentSite: FindCurrentSite };

export function DevPanel({ findCurrentSite }: DevPanelProps): ReactElement | null {
  const isHidden = useDeviceStore((state) => state.isPanelHidden);
  const [isOpen, setIsOpen] = useState(false);
  useInitialPosition(findCurrentSite);

  // The panel stands in for the phone's settings, so the app's settings links open it.
  useEffect(
    () =>
      useDeviceStore.subscribe((state, previous) => {
        if (state.settingsOpenCount > previous.settingsOpenCount) setIsOpen(true);
      }),
    [],
  );

  if (isHidden) return null;
  if (!isOpen) {
    return (
      <button className="dev-panel-tab" onClick={() => setIsOpen(true)}>
        Device
      </button>
    );
  }
  return (
    <aside className="dev-panel" aria-label="Simulated device">
      <header>
        <strong>Simulated device</strong>
        <button onClick={() => setIsOpen(false)}>Close</button>
      </header>
      <CheckboxControl label="Offline" stateKey="isOffline" />
      <LocationControls findCurrentSite={findCurrentSite} />
      <PermissionControls />
      <BarcodeControls />
      <fieldset>
        <legend>Hardware</legend>
        <CheckboxControl label="Map available" stateKey="isMapAvailable" />
        <CheckboxControl label="AR supported" stateKey="isArSupported" />
        <NumberControl label="Pole distance (m)" stateKey="poleDistanceM" />
        <NumberControl label="True heading (°)" stateKey="headingDegrees" />
        <NumberControl label="Downtilt (°)" stateKey="downtiltDegrees" />
      </fieldset>
    </aside>
  );
}
