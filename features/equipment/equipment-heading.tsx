import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { LocationLink } from '@/features/locations';

import type { EquipmentDetails } from './queries';

interface EquipmentHeadingProps {
  details: EquipmentDetails;
  /** Badges from other modules. */
  children: ReactNode;
}

export function EquipmentHeading({ details, children }: EquipmentHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { equipment, locationPath, duplicate, canUse } = details;

  return (
    <Column>
      <Column gap="xs">
        <Text variant="figure" role="heading">
          {equipment.name}
        </Text>
        <LocationLink path={locationPath} placeholder={t('equipment.noLocation')} />
      </Column>
      <Row wraps>
        {children}
        {equipment.criticality === 'high' && <Badge label={t('equipment.criticalities.high')} />}
      </Row>
      {duplicate && (
        <Notice
          icon="content-copy"
          message={t('equipment.duplicateCode', { name: duplicate.name })}
        />
      )}
      {!canUse && <Notice icon="visibility" message={t('states.viewOnly')} />}
    </Column>
  );
}
