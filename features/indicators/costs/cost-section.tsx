import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';

import { CostCard, useDescribeCost } from './cost-card';
import type { Costs } from './queries';
import { getCostSubjectId, TOTAL_COST_SUBJECT } from './subjects';

interface CostSectionProps {
  costs: Costs;
  onOpen: (subjectId: string) => void;
}

export function CostSection({ costs, onOpen }: CostSectionProps): ReactNode {
  const { t } = useTranslation();
  const describeCost = useDescribeCost();

  const openTotal = (): void => onOpen(TOTAL_COST_SUBJECT);
  return (
    <>
      <CostCard title={t('indicators.costs.title')} costs={costs} onPress={openTotal} />
      {costs.sites.length > 0 && (
        <Section title={t('indicators.costs.perSite')}>
          <ListGroup>
            {costs.sites.map((site) => (
              <ListRow
                key={site.id}
                {...describeCost(site)}
                onPress={site.id ? () => onOpen(getCostSubjectId('site', site.id)) : undefined}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {costs.rows.length > 0 && (
        <Section
          title={t('indicators.costs.perEquipment')}
          action={{ label: t('common.showAll'), onPress: openTotal }}
        >
          <ListGroup>
            {costs.rows.map((machine) => (
              <ListRow
                key={machine.id}
                {...describeCost(machine)}
                onPress={() => onOpen(getCostSubjectId('machine', machine.id))}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
