import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { useViewer } from '@/contexts/workspace';
import { listPartyTypes, useMoneyFormat } from '@/features/commercial';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import type { PartyType } from '@/lib/database/tables/parties';

import { loadBalance } from './queries';

const BALANCE_TONES = { customer: 'green', supplier: 'orange' } as const;

function BalanceTile({ partyType }: { partyType: PartyType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormat();
  const { today } = useOrganisationDay();
  const { data: balance } = useLocalQuery(['invoiceBalance', partyType, today], (orm) =>
    loadBalance(orm, partyType, today),
  );

  if (!balance) return null;
  const { amount, invoiceCount, overdueCount } = balance;
  const isOverdue = overdueCount > 0;
  return (
    <FigureTile
      label={t(`trade.balances.${partyType}`)}
      value={formatMoney(amount)}
      isAmount
      note={
        isOverdue
          ? t('trade.balances.overdue', { count: overdueCount })
          : t('trade.balances.invoices', { count: invoiceCount })
      }
      noteColor={isOverdue ? 'error' : undefined}
      tone={BALANCE_TONES[partyType]}
      onPress={() => navigation.navigate('Invoices', { isAwaited: true, partyType })}
    />
  );
}

/** What customers owe and what is owed to suppliers, for those who hold every such invoice. */
export function InvoiceBalances(): ReactNode {
  const partyTypes = listPartyTypes(useViewer(), 'invoices', 'use');
  // An amount of five digits needs more than half of a small phone.
  const columnCount = useIsCompactLayout() ? 1 : 2;

  if (partyTypes.length === 0) return null;
  return (
    <FigureGrid columnCount={columnCount}>
      {partyTypes.map((partyType) => (
        <BalanceTile key={partyType} partyType={partyType} />
      ))}
    </FigureGrid>
  );
}
