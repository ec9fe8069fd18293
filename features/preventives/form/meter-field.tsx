import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { MODULE_ICONS } from '@/data/modules';
import { useLocalQuery } from '@/hooks/use-local-query';
import { ignoreCase } from '@/lib/database/queries';
import { meters } from '@/lib/database/tables/meters';
import { joinParts } from '@/lib/format';

interface MeterFieldProps {
  equipmentId: string | null;
  value: string | null;
  onChange: (meterId: string) => void;
  error?: string;
}

/** Picks one of the meters of `equipmentId`. */
export function MeterField({ equipmentId, value, onChange, error }: MeterFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: options } = useLocalQuery(['planMeterOptions', equipmentId], (orm) =>
    orm
      .select()
      .from(meters)
      .where(eq(meters.equipmentId, equipmentId ?? ''))
      .orderBy(ignoreCase(meters.name)),
  );

  const emptyHint = t(equipmentId ? 'preventives.form.noMeter' : 'preventives.form.equipmentFirst');
  return (
    <Field label={t('collections.meters')} error={error}>
      <ListGroup>
        {options?.length === 0 && <HintRow text={emptyHint} />}
        {options?.map((meter) => (
          <ListRow
            key={meter.id}
            role="radio"
            aria-checked={meter.id === value}
            icon={MODULE_ICONS.meters}
            title={joinParts(meter.name, meter.unit)}
            trailing={
              <Icon name={meter.id === value ? 'radio-button-checked' : 'radio-button-unchecked'} />
            }
            onPress={() => onChange(meter.id)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
