import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { nativeCamera } from '@/services/device/native/camera';

function renderPreview(props = {}) {
  const ref = createRef();
  render(<nativeCamera.Preview ref={ref} isTorchOn={false} onError={jest.fn()} {...props} />);
  return ref.current;
}

function scanBarcode(nativeEvent: object) {
  const onBarcode = jest.fn();
  renderPreview({ onBarcode });
  fireEvent(screen.root, 'barcodeScanned', { nativeEvent });
  return onBarcode.mock.lastCall[0];
}

it("prefers Android's raw payload to its display text", () => {
  const raw = 'WIFI:S:Crew;T:WPA;;';
  expect(scanBarcode({ type: 'qr', data: 'Crew', raw })).toEqual({ payload: raw, format: 'qr' });
});

it('keeps the control characters of an iOS payload', () => {
  const data = '10LOT\x1d21SN42';
  expect(scanBarcode({ type: 'datamatrix', data })).toEqual({
    payload: data,
    format: 'datamatrix',
  });
});

it('scans the symbologies of equipment labels', () => {
  renderPreview({ onBarcode: jest.fn() });
  expect(screen.root.props.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['qr', 'datamatrix', 'pdf417', 'code128', 'code39']),
  );
});

it('does not scan without a barcode listener', () => {
  renderPreview();
  expect(screen.root.props.barcodeScannerEnabled).toBe(false);
});

it('switches the torch on', () => {
  renderPreview({ isTorchOn: true });
  expect(screen.root.props.enableTorch).toBe(true);
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  renderPreview({ onError });
  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } });
  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

describe('takePicture', () => {
  const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');

  it("returns the picture's URI", async () => {
    takePictureAsync.mockResolvedValue({ uri: 'file:///cache/shot.jpg' });
    expect(await renderPreview().takePicture()).toBe('file:///cache/shot.jpg');
  });

  it('rejects when the camera returns no picture', async () => {
    takePictureAsync.mockResolvedValue(undefined);
    await expect(renderPreview().takePicture()).rejects.toThrow('no picture');
  });
});
