import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { countDaysBetween } from '@/lib/calendar-dates';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { joinParts } from '@/lib/format';

import type { ContractSummary } from './queries';
import type { ContractState } from './rules';

export const STATE_STYLES: Record<ContractState, { tone: Tone; icon: IconName }> = {
  upcoming: { tone: 'blue', icon: 'event' },
  active: { tone: 'green', icon: 'check' },
  ending: { tone: 'orange', icon: 'hourglass-bottom' },
  ended: { tone: 'grey', icon: 'history' },
};

export function ContractBand({ contract }: { contract: ContractSummary }): ReactNode {
  const { t } = useTranslation();
  const { today } = useOrganisationDay();

  function getLabel(): string {
    if (contract.state !== 'ending') return t(`contracts.states.${contract.state}`);
    const count = countDaysBetween(today, contract.end);
    return count === 0 ? t('contracts.endsToday') : t('contracts.endsIn', { count });
  }

  return <CardBand {...STATE_STYLES[contract.state]} label={getLabel()} />;
}

/** How much of the contract's term has elapsed. */
export function ContractProgress({ contract }: { contract: ContractSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useOrganisationDay();

  const { start, end, state } = contract;
  return (
    <ProgressBar
      fraction={countDaysBetween(start, today) / (countDaysBetween(start, end) + 1)}
      label={t('contracts.term', { start: formatDate(start), end: formatDate(end) })}
      tone={STATE_STYLES[state].tone}
    />
  );
}

interface ContractCardProps {
  contract: ContractSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export function ContractCard({ contract, ...cardProps }: ContractCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  const { title, partyType, partyName, start, end, state } = contract;
  return (
    <Card tone={STATE_STYLES[state].tone} {...cardProps}>
      <ContractBand contract={contract} />
      <Column gap="xs" padding="md">
        <Text variant="cardTitle">{title || partyName}</Text>
        <Text variant="secondary">
          {joinParts(t(`collections.${PARTY_COLLECTIONS[partyType]}`), partyName)}
        </Text>
        <Text variant="secondary">
          {t('contracts.term', { start: formatDate(start), end: formatDate(end) })}
        </Text>
      </Column>
    </Card>
  );
}
