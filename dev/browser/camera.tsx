import type { CameraService, CaptureViewProps, ScannerViewProps } from '@/lib/device/scan';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { drawPhoto, SCENE_URL } from './images';
import { useControls, usePresented } from '../preview/controls';

function Scene({ isTorchOn }: { isTorchOn: boolean }): ReactNode {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `url(${SCENE_URL}) center / cover`,
        filter: `brightness(${isTorchOn ? 1 : 0.55})`,
      }}
    />
  );
}

/** Reads the code that the toolbar presents. */
function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
  const code = usePresented((presented) => presented.code);
  const isCrashing = useControls((controls) => controls.isScannerCrashing);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (code === null) return;
    usePresented.setState({ code: null });
    reportScan(code);
  }, [code]);

  if (isCrashing) throw new Error('isScannerCrashing is on.');
  return <Scene isTorchOn={isTorchOn} />;
}

/** Takes its picture as soon as it opens, unless the toolbar asks for a manual shutter. */
function CaptureView({ shutterRef, isTorchOn, onCapture, onError }: CaptureViewProps): ReactNode {
  const release = (): void => void drawPhoto().then(onCapture, onError);
  const releaseOnMount = useEffectEvent(release);

  useImperativeHandle(shutterRef, () => ({ release }));
  useEffect(() => {
    if (!useControls.getState().isShutterManual) releaseOnMount();
  }, []);

  return <Scene isTorchOn={isTorchOn} />;
}

async function hasPermission(): Promise<boolean> {
  return !useControls.getState().isCameraDenied;
}

export const browserCamera: CameraService = {
  hasPermission,
  requestPermission: hasPermission,
  ScannerView,
  CaptureView,
};
