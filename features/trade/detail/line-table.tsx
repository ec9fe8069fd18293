import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useMoneyFormat } from '@/features/commercial';
import { useQuantityFormat } from '@/features/inventory';
import { joinParts } from '@/lib/format';

import type { DetailedLine } from '../queries';
import { computeTotal, hasRoundingDifference } from '../rules';

type TableLine = Pick<DetailedLine, 'description' | 'qty' | 'unitPrice'> & Partial<DetailedLine>;

export function TotalRow({ total }: { total: number }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return (
    <Row justify="space-between" wraps>
      <Text variant="label">{t('trade.total')}</Text>
      <Text variant="heading" testID="trade-total" selectable>
        {formatMoney(total)}
      </Text>
    </Row>
  );
}

function LineRow({ line, showsProgress }: { line: TableLine; showsProgress: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { formatQuantity } = useQuantityFormat();
  const { description, qty, unitPrice, item, receivedQty = 0 } = line;
  const quantityText = formatQuantity(qty, item?.unit);
  const progressText = t('trade.receipt.progress', {
    received: formatQuantity(receivedQty),
    ordered: quantityText,
  });

  return (
    <ListRow title={description}>
      <Row justify="space-between" wraps>
        <Text variant="secondary">
          {joinParts(`${quantityText} × ${formatMoney(unitPrice)}`, item?.code)}
        </Text>
        <Text variant="code" align="right" style={styles.amount}>
          {formatMoney(computeTotal([line]))}
        </Text>
      </Row>
      {showsProgress && (
        <Row wraps style={styles.progress}>
          <Column style={styles.progressBar}>
            <ProgressBar
              fraction={receivedQty / qty}
              label={progressText}
              tone={receivedQty < qty ? 'orange' : 'green'}
            />
          </Column>
          <Text variant="secondary">{progressText}</Text>
        </Row>
      )}
    </ListRow>
  );
}

interface LineTableProps {
  lines: readonly TableLine[];
  /** Shows how much of each line has been received. */
  showsProgress?: boolean;
}

/** Lines and their total, laid out like a till receipt. */
export function LineTable({ lines, showsProgress = false }: LineTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {lines.length === 0 && <HintRow text={t('trade.lines.none')} />}
      {lines.map((line, index) => (
        <LineRow key={index} line={line} showsProgress={showsProgress} />
      ))}
      <Column gap="xs" padding="md">
        <TotalRow total={computeTotal(lines)} />
        {hasRoundingDifference(lines) && <Text variant="secondary">{t('trade.roundedOnce')}</Text>}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
  progress: { marginTop: SPACING.sm },
  progressBar: { flexGrow: 1, flexBasis: '35%' },
});
