export { AttentionList } from './attention-list';
export { ConflictNotes } from './conflict-note';
export { FieldValueList } from './field-values';
export { SyncBadge } from './sync-badge';
export { SyncNowButton, SyncSummary } from './sync-summary';
export { WaitingList } from './waiting-list';
