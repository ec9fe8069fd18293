import { AttachmentViewerScreen } from './attachment-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface CommercialRoutes {
  AttachmentViewer: { id: string };
}

export const COMMERCIAL_SCREENS: ScreenDefinitions<CommercialRoutes> = {
  AttachmentViewer: {
    component: AttachmentViewerScreen,
    commercial: 'any',
    path: 'attachments/:id',
  },
};
