import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListGroup, ValueRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';

import type { ImplausibleValueError } from './rules';
import { useFormatValue } from './use-format-value';

interface ImplausibleValueSheetProps {
  error: ImplausibleValueError;
  unit: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImplausibleValueSheet({
  error: { value, previous },
  unit,
  onConfirm,
  onClose,
}: ImplausibleValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatValue = useFormatValue(unit);

  const footer = (
    <>
      <Button variant="primary" icon="edit" label={t('meters.changeValue')} onPress={onClose} />
      <Button label={t('meters.saveAnyway')} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={t('meters.implausibleTitle')} onClose={onClose} footer={footer}>
      <Text>{t('meters.implausibleMessage')}</Text>
      <ListGroup>
        <ValueRow
          label={t('meters.readOn', { day: formatDay(previous.takenAt) })}
          value={formatValue(previous.value)}
        />
        <ValueRow label={t('meters.typedValue')} value={formatValue(value)} />
      </ListGroup>
    </Sheet>
  );
}
