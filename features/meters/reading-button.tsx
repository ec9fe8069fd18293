import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MenuSheet } from '@/components/menu';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { hasGrant } from '@/lib/viewer';

import { useEquipmentMeters } from './queries';

interface ReadingButtonProps {
  equipmentId: string;
  canEdit: boolean;
}

/** Opens the reading form, after a choice of meter if the equipment has several. */
export function ReadingButton({ equipmentId, canEdit }: ReadingButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { data: meters = [] } = useEquipmentMeters(equipmentId);
  const [isChoosing, setIsChoosing] = useState(false);

  const items = meters.map((meter) => ({
    label: meter.name,
    icon: MODULE_ICONS.meters,
    onPress: () => navigation.navigate('ReadingForm', { meterId: meter.id }),
  }));
  if (!items[0] || !(canEdit || hasGrant(viewer, 'meters', 'use'))) return null;
  return (
    <>
      <Button
        grow={1}
        icon={MODULE_ICONS.meters}
        label={t('meters.reading')}
        onPress={items.length === 1 ? items[0].onPress : () => setIsChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={t('meters.newReading')}
          items={items}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
