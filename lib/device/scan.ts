import type { ComponentType, Ref } from 'react';

/** A picture in the cache. */
export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
}

interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called when the camera cannot start, or cannot save a picture. */
  onError: (error: unknown) => void;
}

export interface ScannerViewProps extends ViewfinderProps {
  /** Called many times a second for as long as a code is in view. */
  onScan: (code: string) => void;
}

export interface Shutter {
  /** Takes a picture, which arrives through `onCapture`. */
  release(): void;
}

export interface CaptureViewProps extends ViewfinderProps {
  shutterRef: Ref<Shutter>;
  onCapture: (image: CapturedImage) => void;
}

/** Each view fills its parent, and holds the camera for as long as it is mounted. */
export interface CameraService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can. Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
  CaptureView: ComponentType<CaptureViewProps>;
}

export interface TagReader {
  /**
   * Resolves to the UID of the next NFC tag in hexadecimal, or to null if the read is cancelled.
   * Throws `RuleError` if the device has no reader or it is off. iOS displays `prompt`.
   */
  readTag(prompt: string): Promise<string | null>;
  cancelRead(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyMetres: number | null;
}

export interface PositionService {
  /** Throws `PermissionDeniedError`, or `RuleError` if location services are off. */
  getCurrentPosition(): Promise<Position>;
}

export interface ScanServices {
  camera: CameraService;
  tagReader: TagReader;
  position: PositionService;
}
