import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { RADIUS, SPACING, TONES } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { listPartyTypes, useMoneyFormat } from '@/features/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import type { PartyType } from '@/lib/database/tables/parties';

import { loadBalance } from './queries';

/** Fits an amount of five digits. Where two tiles do not fit, each takes the whole width. */
const MIN_TILE_WIDTH = 164;
const BALANCE_TONES = { customer: 'green', supplier: 'orange' } as const;

function BalanceTile({ partyType }: { partyType: PartyType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormat();
  const { fontScale } = useWindowDimensions();
  const { today } = useOrganisationDay();
  const { data: balance } = useLocalQuery(['invoiceBalance', partyType, today], (orm) =>
    loadBalance(orm, partyType, today),
  );

  if (!balance) return null;
  const { amount, invoiceCount, overdueCount } = balance;
  return (
    <PressableSurface
      radius={RADIUS.card}
      shadowColor={TONES[BALANCE_TONES[partyType]].fill}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
      faceStyle={styles.face}
      onPress={() => navigation.navigate('Invoices', { awaitedPartyType: partyType })}
    >
      <Text variant="label">{t(`trade.balances.${partyType}`)}</Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount)}
      </Text>
      {overdueCount > 0 ? (
        <Text variant="secondary" color="error">
          {t('trade.balances.overdue', { count: overdueCount })}
        </Text>
      ) : (
        <Text variant="secondary">{t('trade.balances.invoices', { count: invoiceCount })}</Text>
      )}
    </PressableSurface>
  );
}

/** What customers owe and what is owed to suppliers, for those who hold every such invoice. */
export function InvoiceBalances(): ReactNode {
  const partyTypes = listPartyTypes(useViewer(), 'invoices', 'use');

  if (partyTypes.length === 0) return null;
  return (
    <Row gap="md" align="stretch" wraps>
      {partyTypes.map((partyType) => (
        <BalanceTile key={partyType} partyType={partyType} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
