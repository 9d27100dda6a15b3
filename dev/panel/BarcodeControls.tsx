import { useState, type ReactElement } from 'react';
import { SelectControl } from '@/dev/panel/controls';
import { BARCODE_FORMAT_NAMES } from '@/dev/stand-ins/camera/decode-barcode';
import { setDeviceState } from '@/dev/stand-ins/device-store';

const IN_VIEW_DURATION_MS = 1_500;

export function BarcodeControls(): ReactElement {
  const [payload, setPayload] = useState('');
  const [format, setFormat] = useState('code128');

  function showBarcode(): void {
    setDeviceState({ barcodeInView: { payload, format } });
    setTimeout(() => setDeviceState({ barcodeInView: null }), IN_VIEW_DURATION_MS);
  }

  return (
    <fieldset>
      <legend>Barcode</legend>
      <label>
        Barcode text
        <input value={payload} onChange={({ target }) => setPayload(target.value)} />
      </label>
      <SelectControl
        label="Format"
        options={Object.values(BARCODE_FORMAT_NAMES)}
        value={format}
        onChange={setFormat}
      />
      <div className="dev-panel-actions">
        <button disabled={payload === ''} onClick={showBarcode}>
          Hold up to the scanner
        </button>
      </div>
    </fieldset>
  );
}
