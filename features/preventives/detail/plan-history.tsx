import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HintRow, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { InterventionCards, listInterventions } from '@/features/interventions';
import { loadNextPage, usePagedQuery } from '@/hooks/use-local-query';
import { interventions } from '@/lib/database/tables/interventions';

export function PlanHistory({ planId }: { planId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(['planHistory', planId], (orm, page) =>
    listInterventions(orm, eq(interventions.preventivePlanId, planId), page),
  );

  const emptyHint = (
    <ListGroup>
      <HintRow text={t('preventives.noHistory')} />
    </ListGroup>
  );
  return (
    <Section title={t('modules.interventions')}>
      <QueryView query={query}>
        {(summaries) =>
          summaries.length ? <InterventionCards summaries={summaries} /> : emptyHint
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          icon="expand-more"
          label={t('common.showOlder')}
          onPress={() => loadNextPage(query)}
        />
      )}
    </Section>
  );
}
