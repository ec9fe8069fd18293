import type { ScanServices } from '@/lib/device/scan';

import { nativeCamera } from './camera';
import { nativePosition } from './position';
import { nativeTagReader } from './tag-reader';

export const nativeScanServices: ScanServices = {
  camera: nativeCamera,
  tagReader: nativeTagReader,
  position: nativePosition,
};
