import { savePickedFile } from '@/features/documents';
import { requireRow } from '@/lib/database/queries';
import type { Attachment } from '@/lib/database/tables/attachments';
import type { PickedFile } from '@/lib/device/document';
import { abandonFile } from '@/lib/media/files';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

export type AttachmentParent = Pick<Attachment, 'parentType' | 'parentId'>;

export function addAttachment(
  workspace: Workspace,
  file: PickedFile,
  parent: AttachmentParent,
): Promise<string> {
  return savePickedFile(workspace, file, 'attachments', async (writer, fileFields) => {
    await requireRow(writer.orm, parent.parentType, parent.parentId);
    return writer.create('attachments', { ...parent, ...fileFields });
  });
}

export function deleteAttachment(workspace: Workspace, base: Attachment): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    await writer.delete('attachments', base);
    await abandonFile(writer.orm, base.fileKey);
  });
}
