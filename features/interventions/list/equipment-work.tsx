import { and, count, eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { HintRow, ListGroup } from '@/components/list-row';
import { QueryView } from '@/components/states';
import { STATUS_STYLES } from '@/data/statuses';
import { loadNextPage, useLocalQuery, usePagedQuery } from '@/hooks/use-local-query';
import { interventions } from '@/lib/database/tables/interventions';

import { listInterventions } from '../queries';
import { isOpenWork } from './filters';
import { InterventionCards } from './intervention-card';

export function OpenWorkBadges({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useLocalQuery(['openWorkCounts', equipmentId], (orm) =>
    orm
      .select({ status: interventions.status, workCount: count() })
      .from(interventions)
      .where(and(eq(interventions.equipmentId, equipmentId), isOpenWork))
      .groupBy(interventions.status),
  );
  return counts?.map(({ status, workCount }) => (
    <Badge
      key={status}
      tone={STATUS_STYLES[status].tone}
      label={`${workCount} ${t(`statuses.${status}`)}`}
    />
  ));
}

export function EquipmentHistory({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(['equipmentHistory', equipmentId], (orm, page) =>
    listInterventions(orm, eq(interventions.equipmentId, equipmentId), page),
  );

  return (
    <QueryView query={query}>
      {(summaries) =>
        summaries.length === 0 ? (
          <ListGroup>
            <HintRow text={t('interventions.noHistory')} />
          </ListGroup>
        ) : (
          <Column gap="lg">
            <InterventionCards summaries={summaries} />
            {query.hasNextPage && (
              <Button
                icon="expand-more"
                label={t('common.showOlder')}
                onPress={() => loadNextPage(query)}
              />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}
