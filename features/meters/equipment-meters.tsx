import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';

import { MeterCard } from './meter-card';
import { useEquipmentMeters } from './queries';

const CHART_MONTH_COUNT = 12;

interface EquipmentMetersProps {
  equipmentId: string;
  /** By meter id, the value at which the next service is due. */
  serviceValues: Record<string, number>;
}

export function EquipmentMeters({ equipmentId, serviceValues }: EquipmentMetersProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { data: meters } = useEquipmentMeters(equipmentId);

  if (meters?.length === 0 && viewer.isManager) {
    return (
      <Button
        variant="dashed"
        icon={MODULE_ICONS.meters}
        label={t('meters.add')}
        onPress={() => navigation.navigate('MeterForm', { equipmentId })}
      />
    );
  }
  return meters?.map((meter) => (
    <MeterCard
      key={meter.id}
      meter={meter}
      serviceValue={serviceValues[meter.id]}
      monthCount={CHART_MONTH_COUNT}
      size="small"
      onPress={() => navigation.navigate('MeterDetail', { id: meter.id })}
    />
  ));
}
