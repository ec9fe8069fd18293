import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useMoneyFormat } from '@/features/commercial';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { usePushScreen } from '@/hooks/use-push-screen';
import { joinParts } from '@/lib/format';

import { describeStatus } from '../describe-status';
import { TRADE_KINDS } from '../kinds';
import { OverdueBadge } from '../overdue-badge';
import { isOverdue, type TradeSummary } from '../queries';

interface TradeRowProps {
  summary: TradeSummary;
  /** Shows the subject in place of the party, where every row has the same party. */
  isPartyHidden?: boolean;
}

/** A record in a section of another screen. */
export function TradeRow({ summary, isPartyHidden = false }: TradeRowProps): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const formatMoney = useMoneyFormat();
  const { formatDay } = useFormatter();
  const { today } = useOrganisationDay();
  const { id, collection, number, title, partyName, date, total } = summary;
  const { icon, detailRoute } = TRADE_KINDS[collection];

  return (
    <ListRow
      icon={icon}
      title={joinParts(t(`collections.${collection}`), number ?? t('trade.unnumbered'))}
      subtitle={joinParts(isPartyHidden ? title : partyName, formatDay(date))}
      onPress={() => pushScreen(detailRoute, { id })}
    >
      <Row wraps gap="xs" style={styles.status}>
        {isOverdue(summary, today) ? (
          <OverdueBadge summary={summary} />
        ) : (
          <Badge {...describeStatus(summary, t)} />
        )}
        <Text variant="code" style={styles.total}>
          {formatMoney(total)}
        </Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
  total: { marginLeft: 'auto' },
});
