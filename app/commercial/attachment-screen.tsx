import type { ReactNode } from 'react';

import { AttachmentView } from '@/features/commercial';

import type { CommercialRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function AttachmentViewerScreen({
  route,
}: ScreenProps<CommercialRoutes['AttachmentViewer']>): ReactNode {
  return <AttachmentView key={route.params.id} id={route.params.id} />;
}
