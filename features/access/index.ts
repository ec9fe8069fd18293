export { GrantForm } from './grant-form';
export { GrantList } from './grant-list';
export type { ShareableCollection } from './rules';
