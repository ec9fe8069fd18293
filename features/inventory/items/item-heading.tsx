import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/tokens';
import { MODULE_ICONS } from '@/data/modules';

import type { ItemDetails } from './queries';
import { StockBadges } from './stock-badges';
import { isLow } from '../rules';
import { useQuantityFormat } from '../use-quantity-format';

function getAvailabilityTone({ levels, availableQty }: ItemDetails): Tone {
  if (!levels.some(isLow)) return 'blue';
  return availableQty === 0 ? 'red' : 'orange';
}

export function ItemHeading({ item }: { item: ItemDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();

  const tone = getAvailabilityTone(item);
  return (
    <Column>
      <Text variant="figure" role="heading">
        {item.name}
      </Text>
      <Card tone={tone} testID="availability">
        <Row padding="md" align="flex-start">
          <Column gap="xs" isFlexible>
            <Text variant="label">{t('inventory.available')}</Text>
            <Text variant="figure">{formatQuantity(item.availableQty, item.unit)}</Text>
            <StockBadges levels={item.levels} />
          </Column>
          <IconTile icon={MODULE_ICONS.inventory} tone={tone} />
        </Row>
      </Card>
      {item.duplicate && (
        <Notice
          icon="content-copy"
          message={t('inventory.duplicateCode', { name: item.duplicate.name })}
        />
      )}
    </Column>
  );
}
