import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { ListCard } from '@/components/list-row';
import { joinParts } from '@/lib/format';

import { type CountRow, getDifference } from './queries';
import { useQuantityFormat } from '../use-quantity-format';

/** The expected quantity only shows once the item is counted, so that it cannot bias the count. */
export function CountCard({ row, onPress }: { row: CountRow; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatChange } = useQuantityFormat();

  const { line, name, code, unit, bin } = row;
  if (!line) {
    return <ListCard title={name} subtitle={code} code={bin ?? undefined} onPress={onPress} />;
  }
  const difference = getDifference(line);
  const subtitle = joinParts(
    t('inventory.count.countedQty', { qty: formatQuantity(line.qty, unit) }),
    difference !== 0 && t('inventory.count.expectedQty', { qty: formatQuantity(line.expectedQty) }),
  );
  const trailing =
    difference === 0 ? (
      <Icon name="check" color="link" />
    ) : (
      <Badge tone={difference < 0 ? 'red' : 'green'} label={formatChange(difference)} />
    );
  return <ListCard title={name} subtitle={subtitle} trailing={trailing} onPress={onPress} />;
}
