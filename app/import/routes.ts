import { IMPORT_EXPORT_AUDIENCE } from '@/data/modules';
import type { PickedFile } from '@/lib/device/document';

import { ImportExportScreen, ImportFileScreen, ImportFormatScreen } from './screens';
import type { ScreenDefinitions } from '../navigation/types';

export interface ImportRoutes {
  ImportExport: undefined;
  /** `name` is the format's. */
  ImportFormat: { name: string };
  ImportFile: { name: string; file: PickedFile };
}

export const IMPORT_SCREENS: ScreenDefinitions<ImportRoutes> = {
  ImportExport: { ...IMPORT_EXPORT_AUDIENCE, component: ImportExportScreen, path: 'import' },
  ImportFormat: { ...IMPORT_EXPORT_AUDIENCE, component: ImportFormatScreen, path: 'import/:name' },
  ImportFile: { ...IMPORT_EXPORT_AUDIENCE, component: ImportFileScreen },
};
