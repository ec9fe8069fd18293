import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { SPACING } from '@/constants/tokens';

import { isLow } from '../rules';
import type { StockLevel } from '../stock-levels';

/** Flags what needs attention in any of `levels`. */
export function StockBadges({ levels }: { levels: readonly StockLevel[] }): ReactNode {
  const { t } = useTranslation();

  const hasLowLevel = levels.some(isLow);
  const needsRecount = levels.some((level) => level.needsRecount);
  if (!hasLowLevel && !needsRecount) return null;
  const isEmpty = levels.every(({ qty }) => qty === 0);
  return (
    <Row gap="xs" wraps style={styles.badges}>
      {hasLowLevel && isEmpty && <Badge tone="red" label={t('inventory.outOfStock')} />}
      {hasLowLevel && !isEmpty && <Badge tone="orange" label={t('inventory.statuses.low')} />}
      {needsRecount && <Badge tone="yellow" label={t('inventory.statuses.recount')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { marginVertical: SPACING.xs },
});
