import type { EquipmentPreset } from '@/features/equipment';

import { EquipmentDetailScreen } from './detail-screen';
import { EquipmentFormScreen } from './form-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface EquipmentRoutes {
  EquipmentDetail: { id: string };
  /** Without `id`, the form creates equipment. */
  EquipmentForm: { id?: string } & EquipmentPreset;
}

export const EQUIPMENT_SCREENS: ScreenDefinitions<EquipmentRoutes> = {
  EquipmentDetail: { component: EquipmentDetailScreen, module: 'equipment', path: 'equipment/:id' },
  EquipmentForm: { component: EquipmentFormScreen, module: 'equipment', path: 'edit-equipment' },
};
