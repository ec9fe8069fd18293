import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import type { RecordSelection } from '@/data/detail-routes';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';

import { GrantCard } from './grant-card';
import { type GrantSummary, listGrants } from './queries';

export function GrantList(selection: RecordSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const now = useNow().toISOString();
  const query = usePagedQuery(['grants', viewer, now], (orm, page) =>
    listGrants(orm, viewer, now, page),
  );

  function renderGrant(item: GrantSummary, index: number): ReactNode {
    // The key keeps a recycled row from showing another grant's confirmation.
    const card = <GrantCard key={item.id} {...item} {...selection} />;
    if (item.section === query.data?.[index - 1]?.section) return card;
    return <Section title={t(`access.sections.${item.section}`)}>{card}</Section>;
  }

  const shareButton = (
    <Button
      variant="primary"
      icon="vpn-key"
      label={t('common.shareAccess')}
      onPress={() => navigation.navigate('ShareAccess', {})}
    />
  );
  return (
    <Screen title={t('shortcuts.access')} body="fill" footer={!!query.data?.length && shareButton}>
      <PagedList
        query={query}
        renderItem={renderGrant}
        emptyState={
          <EmptyState
            icon="vpn-key"
            tagIcon="person-add"
            title={t('access.empty')}
            hint={t('access.emptyHint')}
          >
            {shareButton}
          </EmptyState>
        }
      />
    </Screen>
  );
}
