import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MenuSheet } from '@/components/menu';
import { ErrorText } from '@/components/notice';
import { PickerSheet } from '@/components/picker-sheet';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useAction } from '@/hooks/use-action';

import { attachDocument } from './mutations';
import { type DocumentParent, searchDocuments } from './queries';
import { useDescribeDocument } from './use-describe-document';
import { useUpload } from './use-upload';

interface AddDocumentButtonProps {
  parent: DocumentParent;
  attachedIds: string[];
}

/** Attaches a new file, or a document of the library. */
export function AddDocumentButton({ parent, attachedIds }: AddDocumentButtonProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const describeDocument = useDescribeDocument();
  const upload = useUpload(parent);
  const attach = useAction((documentId: string) => attachDocument(workspace, documentId, parent));
  const [openSheet, setOpenSheet] = useState<'source' | 'library' | null>(null);

  function openSourceSheet(): void {
    upload.clearError();
    attach.clearError();
    setOpenSheet('source');
  }

  return (
    <>
      <ErrorText message={upload.errorMessage ?? attach.errorMessage} />
      <Button
        variant="dashed"
        icon="attach-file"
        label={t('documents.add')}
        isBusy={upload.isPending}
        onPress={openSourceSheet}
      />
      {openSheet === 'source' && (
        <MenuSheet
          title={t('documents.add')}
          items={[
            { label: t('documents.upload'), icon: 'upload-file', onPress: () => void upload.run() },
            {
              label: t('documents.chooseFromLibrary'),
              icon: 'folder-open',
              onPress: () => setOpenSheet('library'),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'library' && (
        <PickerSheet
          title={t('modules.documents')}
          searchLabel={t('documents.search')}
          icon={MODULE_ICONS.documents}
          emptyTitle={t('documents.empty')}
          queryKey={['documentList']}
          search={searchDocuments}
          describeItem={describeDocument}
          selectedIds={attachedIds}
          onPick={({ id }) => {
            setOpenSheet(null);
            void attach.run(id);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
