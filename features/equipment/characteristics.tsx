import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { Equipment } from '@/lib/database/tables/equipment';

/** Serial and model numbers, such as 77-20418, which are shown in monospace. */
const REFERENCE_PATTERN = /^(?=.*\d)[\dA-Z]+(?:[-/][\dA-Z]+)+$/;

export function Characteristics({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('equipment.characteristics')}>
      <ListGroup>
        {equipment.characteristics.length === 0 && (
          <HintRow text={t('equipment.noCharacteristics')} />
        )}
        {equipment.characteristics.map(({ key, value }, index) => (
          <ValueRow key={index} label={key} value={value} isCode={REFERENCE_PATTERN.test(value)} />
        ))}
      </ListGroup>
    </Section>
  );
}
