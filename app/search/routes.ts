import { SearchResults } from '@/features/search';

import type { ScreenDefinitions } from '../navigation/types';

export interface SearchRoutes {
  Search: undefined;
}

export const SEARCH_SCREENS: ScreenDefinitions<SearchRoutes> = {
  Search: { component: SearchResults, path: 'search' },
};
