export { FileImport } from './file-import';
export { FormatDetail } from './format-detail';
export { FormatList, WithFormat } from './format-list';
