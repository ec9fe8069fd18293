import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { DOCUMENT_MIME_TYPES, useDescribeDocument } from '@/features/documents';
import { useAction } from '@/hooks/use-action';

import { addAttachment, type AttachmentParent } from './mutations';
import { useAttachments } from './queries';

export function AttachmentSection({
  canEdit,
  ...parent
}: AttachmentParent & { canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { documentPicker } = useServices();
  const describeFile = useDescribeDocument();
  const { data: attachments = [] } = useAttachments(parent.parentId);
  const upload = useAction(async () => {
    const file = await documentPicker.pickFile(DOCUMENT_MIME_TYPES);
    if (file) await addAttachment(workspace, file, parent);
  });

  if (attachments.length === 0 && !canEdit) return null;
  return (
    <Section title={t('commercial.attachments.title')}>
      {attachments.length > 0 && (
        <ListGroup>
          {attachments.map((attachment) => (
            <ListRow
              key={attachment.id}
              {...describeFile(attachment)}
              onPress={() => navigation.navigate('AttachmentViewer', { id: attachment.id })}
            />
          ))}
        </ListGroup>
      )}
      <ErrorText message={upload.errorMessage} />
      {canEdit && (
        <Button
          variant="dashed"
          icon="attach-file"
          label={t('commercial.attachments.add')}
          isBusy={upload.isPending}
          onPress={() => void upload.run()}
        />
      )}
    </Section>
  );
}
