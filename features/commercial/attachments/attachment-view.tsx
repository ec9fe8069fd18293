import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/menu';
import { RecordScreen } from '@/components/record-screen';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { FileScreen } from '@/features/documents';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRecord } from '@/hooks/use-local-query';
import type { Attachment } from '@/lib/database/tables/attachments';

import { deleteAttachment } from './mutations';
import { useAttachment } from './queries';
import { canUseCommercial } from '../rights';

function AttachmentMenu({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const closeScreen = useCloseScreen();
  const { data: parent } = useRecord(attachment.parentType, attachment.parentId);

  if (!parent || !canUseCommercial(viewer, attachment.parentType, parent)) return null;
  return (
    <MenuButton
      items={[]}
      deletion={{
        title: t('commercial.attachments.deleteTitle'),
        message: t('commercial.deleteMessage', { name: attachment.name }),
        onConfirm: () => deleteAttachment(workspace, attachment).then(closeScreen),
      }}
    />
  );
}

export function AttachmentView({ id }: { id: string }): ReactNode {
  const query = useAttachment(id);
  return (
    <RecordScreen query={query}>
      {(attachment) => (
        <FileScreen
          collection="attachments"
          document={attachment}
          actions={<AttachmentMenu attachment={attachment} />}
        />
      )}
    </RecordScreen>
  );
}
