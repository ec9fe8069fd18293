import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { type Action, useAction } from '@/hooks/use-action';
import { showToast } from '@/stores/toast';

import { addDocument } from './mutations';
import type { DocumentParent } from './queries';
import { DOCUMENT_MIME_TYPES } from './rules';

/** Lets the user pick a file, and adds it as a document. */
export function useUpload(parent?: DocumentParent): Action<[]> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { documentPicker } = useServices();
  return useAction(async () => {
    const file = await documentPicker.pickFile(DOCUMENT_MIME_TYPES);
    if (!file) return;
    await addDocument(workspace, file, parent);
    showToast(t('documents.added'));
  });
}
