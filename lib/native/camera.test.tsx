import { render } from '@testing-library/react-native';
import { Camera, type CameraViewProps } from 'expo-camera';
import { createRef } from 'react';

import type { Shutter } from '@/lib/device/scan';

import { nativeCamera } from './camera';

const PICTURE = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };

const mockTakePicture = jest.fn();
let mockViewProps: Required<CameraViewProps>;

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render() {
      mockViewProps = this.props;
      return null;
    }
  },
}));

beforeEach(() => {
  mockTakePicture.mockReset().mockResolvedValue({ ...PICTURE, format: 'jpg' });
});

test.each([true, false])('a permission request resolves to granted: %s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await nativeCamera.requestPermission()).toBe(granted);
});

test('checking the permission shows no prompt', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockClear();
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await nativeCamera.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

describe('the scanner', () => {
  async function renderScanner() {
    const handlers = { onScan: jest.fn(), onError: jest.fn() };
    await render(<nativeCamera.ScannerView isTorchOn {...handlers} />);
    return handlers;
  }

  test('reads QR codes and the common barcodes', async () => {
    await renderScanner();

    expect(mockViewProps.barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['qr', 'code128', 'code39', 'ean13', 'upc_a']),
    );
  });

  test('turns the torch on', async () => {
    await renderScanner();

    expect(mockViewProps.enableTorch).toBe(true);
  });

  test('reports the text of a code', async () => {
    const { onScan } = await renderScanner();

    mockViewProps.onBarcodeScanned({ type: 'qr', data: 'PMP-0042' } as never);

    expect(onScan).toHaveBeenCalledWith('PMP-0042');
  });

  test('reports the whole code when Android shortens it for display', async () => {
    const { onScan } = await renderScanner();

    mockViewProps.onBarcodeScanned({ type: 'qr', raw: 'TEL:0042', data: '0042' } as never);

    expect(onScan).toHaveBeenCalledWith('TEL:0042');
  });

  test('reports a camera that does not start', async () => {
    const { onError } = await renderScanner();

    mockViewProps.onMountError({ message: 'No camera' });

    expect(onError.mock.lastCall).toMatchObject([{ messageKey: 'scan.cameraUnavailable' }]);
  });
});

describe('the capture view', () => {
  /** `outcome` resolves to what the view reports. */
  async function renderCaptureView() {
    const shutterRef = createRef<Shutter>();
    const { promise: outcome, resolve, reject } = Promise.withResolvers();
    await render(
      <nativeCamera.CaptureView
        shutterRef={shutterRef}
        isTorchOn={false}
        onCapture={resolve}
        onError={reject}
      />,
    );
    return { shutter: shutterRef.current!, outcome };
  }

  test('delivers the picture', async () => {
    const { shutter, outcome } = await renderCaptureView();
    mockViewProps.onCameraReady();

    shutter.release();

    expect(await outcome).toEqual(PICTURE);
  });

  test('ignores the shutter until the camera is ready', async () => {
    const { shutter } = await renderCaptureView();

    shutter.release();

    expect(mockTakePicture).not.toHaveBeenCalled();
  });

  test('takes one picture for a double tap', async () => {
    const { shutter } = await renderCaptureView();
    mockViewProps.onCameraReady();

    shutter.release();
    shutter.release();

    expect(mockTakePicture).toHaveBeenCalledTimes(1);
  });

  test('reports a full disk', async () => {
    const { shutter, outcome } = await renderCaptureView();
    mockViewProps.onCameraReady();
    mockTakePicture.mockRejectedValue(new Error('ENOSPC'));

    shutter.release();

    await expect(outcome).rejects.toThrow('ENOSPC');
  });
});
