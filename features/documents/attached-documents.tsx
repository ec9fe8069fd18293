import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { FieldButton } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';

import { AddDocumentButton } from './add-document-button';
import { detachDocument } from './mutations';
import type { DocumentParent, DocumentWithState } from './queries';
import { useDescribeDocument } from './use-describe-document';

interface AttachedDocumentsProps {
  parent: DocumentParent;
  documents: DocumentWithState[];
  /** Listed after `documents`, without a way to detach them here. */
  inheritedDocuments?: DocumentWithState[];
  canEdit: boolean;
  emptyHint?: string;
}

export function AttachedDocuments({
  parent,
  documents,
  inheritedDocuments = [],
  canEdit,
  emptyHint,
}: AttachedDocumentsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const describeDocument = useDescribeDocument();
  const [documentToDetach, setDocumentToDetach] = useState<DocumentWithState | null>(null);

  function renderRow(document: DocumentWithState, canDetach: boolean): ReactNode {
    return (
      <Row key={document.id} gap="none">
        <Column isFlexible>
          <ListRow
            {...describeDocument(document)}
            trailing={canDetach ? null : undefined}
            onPress={() => navigation.navigate('DocumentViewer', { id: document.id })}
          />
        </Column>
        {canDetach && (
          <FieldButton
            icon="link-off"
            label={t('documents.detachNamed', { name: document.name })}
            onPress={() => setDocumentToDetach(document)}
          />
        )}
      </Row>
    );
  }

  const attachedIds = documents.map(({ id }) => id);
  const rows = [
    ...documents.map((document) => renderRow(document, canEdit)),
    ...inheritedDocuments
      .filter(({ id }) => !attachedIds.includes(id))
      .map((document) => renderRow(document, false)),
  ];
  return (
    <Column gap="sm">
      {rows.length > 0 && <ListGroup>{rows}</ListGroup>}
      {rows.length === 0 && !!emptyHint && (
        <ListGroup>
          <HintRow text={emptyHint} />
        </ListGroup>
      )}
      {canEdit && <AddDocumentButton parent={parent} attachedIds={attachedIds} />}
      {documentToDetach && (
        <ConfirmSheet
          title={t('documents.detachTitle')}
          message={t('documents.detachMessage', { name: documentToDetach.name })}
          confirmLabel={t('documents.detach')}
          variant="primary"
          onConfirm={() => detachDocument(workspace, documentToDetach.id, parent)}
          onClose={() => setDocumentToDetach(null)}
        />
      )}
    </Column>
  );
}
