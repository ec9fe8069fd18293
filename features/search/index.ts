export { SearchButton } from './search-button';
export { SearchResults } from './search-results';
