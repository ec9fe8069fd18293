import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card, CardBand } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ListRow, ValueRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { COMMERCIAL_ICONS, PARTY_ROUTES } from '@/data/commercial';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { joinParts } from '@/lib/format';

import { describeStatus } from '../describe-status';
import { OverdueBadge } from '../overdue-badge';
import { isOverdue, type TradeDetails } from '../queries';
import { isInForce } from '../rules';

export function TradeHeading({ details }: { details: TradeDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { today } = useOrganisationDay();
  const { collection, partyType, party, title, date, dueDate, reference } = details;
  const status = describeStatus(details, t);
  const isLate = isOverdue(details, today);
  const kindName = t(`collections.${collection}`);

  return (
    <Card tone={status.tone} isAlert={isLate} testID="trade-heading">
      <CardBand {...status} />
      <Column gap="xs" padding="md">
        <Text variant="heading" role="heading" isStruckThrough={!isInForce(details)}>
          {title || kindName}
        </Text>
        <Row wraps>
          <Text variant="secondary">{joinParts(!!title && kindName, formatDate(date))}</Text>
          {isLate && <OverdueBadge summary={details} />}
        </Row>
      </Column>
      {party && (
        <>
          <Divider bold />
          <ListRow
            icon={COMMERCIAL_ICONS[PARTY_COLLECTIONS[partyType]]}
            title={party.name}
            subtitle={joinParts(t(`collections.${PARTY_COLLECTIONS[partyType]}`), party.contact)}
            onPress={() =>
              navigation.navigate(PARTY_ROUTES[partyType].detail, {
                id: party.id,
              })
            }
          />
        </>
      )}
      {(!!dueDate || !!reference) && <Divider bold />}
      {!!dueDate && (
        <ValueRow label={t(`trade.${collection}.dueDate`)} value={formatDate(dueDate)} />
      )}
      {!!reference && <ValueRow label={t('commercial.reference')} value={reference} isCode />}
    </Card>
  );
}
