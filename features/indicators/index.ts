export { Dashboard } from './dashboard';
export { IndicatorDetail } from './indicator-detail';
export { DEFAULT_PERIOD } from './periods';
export type { IndicatorFilters } from './scope';
