import { type BarcodeType, Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CaptureViewProps, ScannerViewProps } from '@/lib/device/scan';
import { RuleError } from '@/lib/errors';

const BARCODE_TYPES: BarcodeType[] = [
  'qr',
  'datamatrix',
  'code128',
  'code39',
  'code93',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'itf14',
];

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // On Android, `data` is ML Kit's display value, which can omit part of the code.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={() => onError(new RuleError('scan.cameraUnavailable'))}
    />
  );
}

function CaptureView({ shutterRef, isTorchOn, onCapture, onError }: CaptureViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  // `takePictureAsync` rejects before the camera is ready, and while it is taking a picture.
  const isIdle = useRef(false);

  useImperativeHandle(shutterRef, () => ({
    release() {
      if (!isIdle.current) return;
      isIdle.current = false;
      void cameraRef.current
        ?.takePictureAsync()
        .then(({ uri, width, height }) => onCapture({ uri, width, height }), onError)
        .finally(() => (isIdle.current = true));
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => (isIdle.current = true)}
      onMountError={() => onError(new RuleError('scan.cameraUnavailable'))}
    />
  );
}

export const nativeCamera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
  CaptureView,
};
