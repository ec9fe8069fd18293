import { DocumentListScreen } from './list-screen';
import { DocumentViewerScreen } from './viewer-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface DocumentRoutes {
  Documents: undefined;
  DocumentViewer: { id: string };
}

export const DOCUMENT_SCREENS: ScreenDefinitions<DocumentRoutes> = {
  Documents: { component: DocumentListScreen, module: 'documents', path: 'documents' },
  DocumentViewer: { component: DocumentViewerScreen, module: 'documents', path: 'documents/:id' },
};
