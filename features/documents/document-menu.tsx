import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { Document } from '@/lib/database/tables/documents';

import { deleteDocument, renameDocument } from './mutations';
import { ParentsSheet } from './parents-sheet';
import { canManageDocument } from './rules';

interface RenameSheetProps {
  document: Document;
  onClose: () => void;
}

function RenameSheet({ document, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [base] = useState(document);
  const [name, setName] = useState(document.name);
  const rename = useAction(() => renameDocument(workspace, base, name).then(onClose));

  const footer = (
    <Button
      variant="primary"
      icon="check"
      label={t('common.save')}
      isBusy={rename.isPending}
      onPress={() => void rename.run()}
    />
  );
  return (
    <Sheet title={t('documents.rename')} onClose={onClose} footer={footer}>
      <TextField
        label={t('documents.name')}
        defaultValue={name}
        onChangeText={setName}
        error={rename.errorMessage}
      />
    </Sheet>
  );
}

export function DocumentMenu({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const closeScreen = useCloseScreen();
  const [openSheet, setOpenSheet] = useState<'parents' | 'rename' | 'delete' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const canManage = canManageDocument(viewer, document);
  const items: MenuItems = [
    { label: t('documents.attachedTo'), icon: 'link', onPress: () => setOpenSheet('parents') },
    canManage && {
      label: t('documents.rename'),
      icon: 'edit',
      onPress: () => setOpenSheet('rename'),
    },
    canManage && {
      label: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];
  return (
    <>
      <MenuButton items={items} />
      {openSheet === 'parents' && <ParentsSheet document={document} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameSheet document={document} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('documents.deleteTitle')}
          message={t('documents.deleteMessage', { name: document.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteDocument(workspace, document).then(closeScreen)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
