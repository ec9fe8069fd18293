import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useMoneyFormat } from '@/features/commercial';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { joinParts } from '@/lib/format';

import { describeStatus } from '../describe-status';
import { OverdueBadge } from '../overdue-badge';
import { isOverdue, type TradeSummary } from '../queries';
import { getRecipientType, isInForce } from '../rules';

interface TradeCardProps {
  summary: TradeSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function TradeCard({ summary, ...cardProps }: TradeCardProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { formatDate } = useFormatter();
  const { today } = useOrganisationDay();
  const { collection, partyType, partyName, number, title, date, total } = summary;
  const status = describeStatus(summary, t);
  const isLate = isOverdue(summary, today);
  const isIncoming = partyType !== getRecipientType(collection);

  return (
    <Card tone={status.tone} isAlert={isLate} testID="trade-card" {...cardProps}>
      <CardBand {...status} code={number ?? t('trade.unnumbered')} />
      <Column gap="sm" padding="md">
        <Column gap="xs">
          <Text variant="cardTitle" numberOfLines={2} isStruckThrough={!isInForce(summary)}>
            {partyName}
          </Text>
          {!!title && (
            <Text variant="secondary" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Column>
        <Row wraps justify="space-between">
          <Row wraps style={{ flexShrink: 1 }}>
            {isLate && <OverdueBadge summary={summary} />}
            <Text variant="secondary">
              {joinParts(
                isIncoming && t(`collections.${PARTY_COLLECTIONS[partyType]}`),
                formatDate(date),
              )}
            </Text>
          </Row>
          <Text variant="cardTitle" align="right" style={{ flexGrow: 1 }}>
            {formatMoney(total)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
