import { useEffect, useEffectEvent } from 'react';

import type { CapturedImage, CaptureViewProps, ScanServices } from '@/lib/device/scan';

/** The capture view takes its picture as soon as it opens. */
export function createScanServices(createImage: () => CapturedImage): ScanServices {
  function CaptureView({ onCapture }: CaptureViewProps) {
    const capture = useEffectEvent(() => onCapture(createImage()));
    useEffect(() => capture(), []);
    return null;
  }

  return {
    camera: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      ScannerView: () => null,
      CaptureView,
    },
    tagReader: { readTag: async () => null, cancelRead: async () => undefined },
    position: { getCurrentPosition: async () => ({ lat: 45.8, lng: 4.8, accuracyMetres: 8 }) },
  };
}
