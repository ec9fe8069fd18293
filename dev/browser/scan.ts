import type { ScanServices } from '@/lib/device/scan';

export const browserScanServices: ScanServices = {};
