import { useState, type ReactElement } from 'react';
import { CheckboxControl, NumberControl, SelectControl } from '@/dev/panel/controls';
import type { FindCurrentSite } from '@/dev/panel/current-site';
import { setDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';
import { offsetPoint } from '@/domain/geo/point';

type LocationControlsProps = { readonly findCurrentSite: FindCurrentSite };

const OFF_SITE_DISTANCE_M = 400;

export function LocationControls({ findCurrentSite }: LocationControlsProps): ReactElement {
  const { position, gpsMode } = useDeviceStore();
  const [status, setStatus] = useState('');

  async function moveNorthOfSite(distanceM: number): Promise<void> {
    const site = await findCurrentSite();
    if (!site) {
      setStatus('Open a site or a job first.');
      return;
    }
    setDeviceState({ position: offsetPoint(site, 0, distanceM) });
    setStatus(distanceM === 0 ? `At ${site.name}` : `${distanceM} m north of ${site.name}`);
  }

  return (
    <fieldset>
      <legend>Location</legend>
      <div className="dev-panel-actions">
        <button onClick={() => moveNorthOfSite(0)}>Stand at the site</button>
        <button onClick={() => moveNorthOfSite(OFF_SITE_DISTANCE_M)}>
          Stand {OFF_SITE_DISTANCE_M} m off
        </button>
      </div>
      <p role="status">{status}</p>
      <p>{position ? `${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}` : 'No position'}</p>
      <NumberControl label="GPS accuracy (m)" stateKey="gpsAccuracyM" />
      <SelectControl
        label="GPS fix"
        options={['live', 'cached', 'none']}
        value={gpsMode}
        onChange={(mode) => setDeviceState({ gpsMode: mode })}
      />
      <CheckboxControl label="Location switched on" stateKey="isLocationEnabled" />
      <CheckboxControl label="Approximate only" stateKey="isApproximate" />
      <CheckboxControl label="Mock location app" stateKey="isMocked" />
    </fieldset>
  );
}
