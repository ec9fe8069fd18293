import type { ScreenDefinitions } from '../navigation/types';

export interface DocumentRoutes {
  Documents: undefined;
  DocumentViewer: { id: string };
}

export const DOCUMENT_SCREENS: ScreenDefinitions<DocumentRoutes> = {
  Documents: { component: () => null },
  DocumentViewer: { component: () => null },
};
