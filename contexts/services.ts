import { createContext } from 'react';

import type { DeviceServices } from '@/lib/device/types';

import { useRequiredContext } from './required-context';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
