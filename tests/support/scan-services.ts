import type { ScanServices } from '@/lib/device/scan';

export function createScanServices(): ScanServices {
  return {};
}
