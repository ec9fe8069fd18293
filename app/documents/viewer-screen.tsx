import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { DocumentView, useDocument } from '@/features/documents';

import type { DocumentRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function DocumentViewer({ id }: { id: string }): ReactNode {
  const query = useDocument(id);
  return (
    <RecordScreen query={query}>{(document) => <DocumentView document={document} />}</RecordScreen>
  );
}

export function DocumentViewerScreen({
  route,
}: ScreenProps<DocumentRoutes['DocumentViewer']>): ReactNode {
  return <DocumentViewer key={route.params.id} id={route.params.id} />;
}
