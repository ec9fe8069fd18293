import { useViewer } from '@/contexts/workspace';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';

import { type Costs, type CostScope, loadCosts } from './queries';

/** The data is null for anyone but a manager, since only their device holds every price. */
export function useCosts(scope: CostScope, rowCount: number): LocalQuery<Costs | null> {
  const { isManager } = useViewer();
  const page = { limit: rowCount, offset: 0 };
  return useLocalQuery(
    ['costs', scope, rowCount, isManager],
    async (orm) => (isManager ? loadCosts(orm, scope, page) : null),
    { keepsPreviousData: true },
  );
}
