import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Chip, ChipBar } from '@/components/choice-group';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { ListHeader, PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { SearchField } from '@/components/text-field';
import { SPACING } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { DETAIL_ROUTES } from '@/data/detail-routes';
import { STATUS_STYLES } from '@/data/statuses';
import { usePagedQuery } from '@/hooks/use-local-query';

import { searchCollection, searchCollections, type SearchResult } from './queries';
import { listSearchableCollections, type SearchableCollection, SOURCES } from './sources';

function ResultCard({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard
      icon={SOURCES[result.collection].icon}
      title={result.title}
      subtitle={result.subtitle ?? undefined}
      code={result.status ? undefined : (result.code ?? undefined)}
      onPress={() => navigation.navigate(DETAIL_ROUTES[result.collection], { id: result.id })}
    >
      {result.status && (
        <Row wraps style={{ marginTop: SPACING.xs }}>
          <Badge {...STATUS_STYLES[result.status]} label={t(`statuses.${result.status}`)} />
          <Text variant="code">{result.code}</Text>
        </Row>
      )}
    </ListCard>
  );
}

export function SearchResults(): ReactNode {
  const { t } = useTranslation();
  const collections = listSearchableCollections(useViewer());
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<SearchableCollection | null>(null);
  // An administrator can switch off the selected collection's module at any time.
  const scope = collections.find((collection) => collection === selection) ?? null;
  const query = usePagedQuery(['search', scope ?? collections, searchText], (orm, page) =>
    scope
      ? searchCollection(orm, scope, searchText, page)
      : searchCollections(orm, collections, searchText),
  );

  function getScopeLabel(collection: SearchableCollection | null): string {
    return t(collection ? SOURCES[collection].labelKey : 'search.all');
  }

  function renderResult(result: SearchResult): ReactNode {
    if (!result.group) return <ResultCard result={result} />;
    const action = { label: t('common.showAll'), onPress: () => setSelection(result.collection) };
    return (
      <Section
        title={getScopeLabel(result.collection)}
        action={result.group.hasMore ? action : undefined}
      >
        <ResultCard result={result} />
      </Section>
    );
  }

  function clearSearch(): void {
    setSearchText('');
    setSelection(null);
  }

  return (
    <Screen title={t('common.search')} body="fill">
      <ListHeader>
        <SearchField
          autoFocus
          label={t('search.field')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipBar>
          {[null, ...collections].map((collection) => (
            <Chip
              key={collection ?? 'all'}
              role="radio"
              aria-checked={collection === scope}
              label={getScopeLabel(collection)}
              isActive={collection === scope}
              onPress={() => setSelection(collection)}
            />
          ))}
        </ChipBar>
      </ListHeader>
      <PagedList
        query={query}
        gap="sm"
        renderItem={renderResult}
        emptyState={
          <EmptyState
            icon="search"
            tagIcon="cloud-off"
            title={t('search.prompt')}
            hint={t('search.promptHint')}
          />
        }
        onClearFilters={searchText.trim() && !query.isPlaceholderData ? clearSearch : undefined}
      />
    </Screen>
  );
}
