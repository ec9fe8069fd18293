import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { Equipment } from '@/lib/database/tables/equipment';

export function Characteristics({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('equipment.characteristics')}>
      <ListGroup>
        {equipment.characteristics.length === 0 && (
          <HintRow text={t('equipment.noCharacteristics')} />
        )}
        {equipment.characteristics.map(({ key, value }, index) => (
          <ValueRow key={index} label={key} value={value} />
        ))}
      </ListGroup>
    </Section>
  );
}
