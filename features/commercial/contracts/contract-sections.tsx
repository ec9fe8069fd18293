import { useNavigation } from '@react-navigation/native';
import { eq, type SQL } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { ShowMoreButton } from '@/components/show-more-button';
import { useViewer } from '@/contexts/workspace';
import type { PartyType } from '@/data/commercial';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { hasMember } from '@/lib/database/queries';
import { contracts } from '@/lib/database/tables/contracts';

import { ContractCard } from './contract-card';
import type { ContractPreset } from './contract-form';
import { listContracts } from './queries';
import { canCreateCommercial, canViewCommercial, listPartyTypes } from '../rights';

interface ContractSectionProps {
  /** Names the record that `condition` matches the contracts of. A new contract starts from it. */
  preset: ContractPreset;
  condition: SQL;
  canCreate: boolean;
}

function ContractSection({ preset, condition, canCreate }: ContractSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useOrganisationDay();
  const query = usePagedQuery(['contractSection', preset, today], (orm, page) =>
    listContracts(orm, condition, today, page),
  );

  if (!query.data || (query.data.length === 0 && !canCreate)) return null;
  const action = {
    label: t('contracts.new'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('ContractForm', preset),
  };
  return (
    <Section title={t('commercial.lists.contracts')} action={canCreate ? action : undefined}>
      {query.data.length === 0 && (
        <ListGroup>
          <HintRow text={t('contracts.empty')} />
        </ListGroup>
      )}
      {query.data.map((contract) => (
        <ContractCard
          key={contract.id}
          contract={contract}
          onPress={() => navigation.navigate('ContractDetail', { id: contract.id })}
        />
      ))}
      <ShowMoreButton query={query} />
    </Section>
  );
}

export function EquipmentContracts({ equipmentId }: { equipmentId: string }): ReactNode {
  const viewer = useViewer();

  if (!canViewCommercial(viewer, 'contracts')) return null;
  return (
    <ContractSection
      preset={{ equipmentId }}
      condition={hasMember(contracts.equipmentIds, equipmentId)}
      canCreate={listPartyTypes(viewer, 'contracts', 'use').length > 0}
    />
  );
}

export function PartyContracts(party: { partyType: PartyType; partyId: string }): ReactNode {
  const viewer = useViewer();

  if (!canViewCommercial(viewer, 'contracts', party.partyType)) return null;
  return (
    <ContractSection
      preset={party}
      condition={eq(contracts.partyId, party.partyId)}
      canCreate={canCreateCommercial(viewer, 'contracts', party.partyType, party.partyId)}
    />
  );
}
