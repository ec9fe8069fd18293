export { AttachCodeForm } from './attach-code-form';
export type { Reading } from './reading';
export { ScanPanel } from './scan-panel';
