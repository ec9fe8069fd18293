import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { loadNextPage, type PagedQuery } from '@/hooks/use-local-query';

import { LinkButton } from './button';

/** Loads the next page of a list that is part of a scrolling screen. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <LinkButton
      icon="expand-more"
      label={t('search.showMore')}
      onPress={() => loadNextPage(query)}
    />
  );
}
