import { startOfDay } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import type { Orm } from '@/lib/database/database';

import { InterventionCards } from './intervention-card';
import { loadMyWork, loadSiteWork, loadTeamWork, type WorkPage } from './today-queries';
import { NewInterventionButton } from '../form/new-intervention-button';

const PAGE_SIZE = 20;
const FIRST_SECTION_PAGE_SIZE = 3;

function WorkCards({ page, onShowMore }: { page: WorkPage; onShowMore: () => void }): ReactNode {
  const { t } = useTranslation();

  const hiddenCount = page.totalCount - page.summaries.length;
  return (
    <Column gap="lg">
      <InterventionCards summaries={page.summaries} />
      {hiddenCount > 0 && (
        <Button
          icon="expand-more"
          label={t('common.showMore', { hiddenCount })}
          onPress={onShowMore}
        />
      )}
    </Column>
  );
}

export function MyWork(): ReactNode {
  const { t } = useTranslation();
  const { user, isManager } = useViewer();
  const day = startOfDay(useNow());
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['myWork', user.id, day, limit],
    (orm) => loadMyWork(orm, user.id, day, limit),
    { keepsPreviousData: true },
  );

  // A manager's Today is about the team, so having no work of their own takes no room.
  if (isManager && !query.data?.totalCount) return null;
  const emptyState = (
    <Column>
      <ListCard
        icon="task-alt"
        title={t('interventions.noWorkToday')}
        subtitle={t('interventions.noWorkTodayHint')}
      />
      <NewInterventionButton />
    </Column>
  );
  return (
    <QueryView query={query}>
      {(page) =>
        page.totalCount === 0 ? (
          emptyState
        ) : (
          <WorkCards page={page} onShowMore={() => setLimit(limit + PAGE_SIZE)} />
        )
      }
    </QueryView>
  );
}

interface WorkSectionProps {
  title: string;
  /** Must hold every variable that `loadPage` uses, apart from its arguments. */
  queryKey: readonly unknown[];
  loadPage: (orm: Orm, limit: number) => Promise<WorkPage>;
}

/** Starts with a few cards, and takes no room while it has none. */
function WorkSection({ title, queryKey, loadPage }: WorkSectionProps): ReactNode {
  const [limit, setLimit] = useState(FIRST_SECTION_PAGE_SIZE);
  const { data: page } = useLocalQuery([...queryKey, limit], (orm) => loadPage(orm, limit), {
    keepsPreviousData: true,
  });

  if (!page?.totalCount) return null;
  return (
    <Section title={title} note={String(page.totalCount)}>
      <WorkCards page={page} onShowMore={() => setLimit(limit + PAGE_SIZE)} />
    </Section>
  );
}

export function SiteWork(): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  return (
    <WorkSection
      title={t('interventions.siteWork')}
      queryKey={['siteWork', user.id]}
      loadPage={(orm, limit) => loadSiteWork(orm, user.id, limit)}
    />
  );
}

export function TeamWork(): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const day = startOfDay(useNow());
  return (
    <WorkSection
      title={t('interventions.teamWork')}
      queryKey={['teamWork', user.id, day]}
      loadPage={(orm, limit) => loadTeamWork(orm, user.id, day, limit)}
    />
  );
}
