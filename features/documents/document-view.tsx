import type { ReactNode } from 'react';

import { DocumentMenu } from './document-menu';
import { FileScreen } from './file-screen';
import type { DocumentWithState } from './queries';

export function DocumentView({ document }: { document: DocumentWithState }): ReactNode {
  const menu = <DocumentMenu document={document} />;
  return <FileScreen collection="documents" document={document} actions={menu} />;
}
