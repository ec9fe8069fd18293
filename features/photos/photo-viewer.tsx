import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ZoomableView } from '@/components/zoomable-view';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { useUploadRetry } from '@/hooks/use-upload-retry';
import { useUserNames } from '@/hooks/use-user-names';
import { joinParts } from '@/lib/format';

import { deletePhoto } from './mutations';
import { PhotoImage } from './photo-image';
import type { PhotoWithState } from './queries';

interface PhotoViewerProps {
  photo: PhotoWithState;
  title: string;
  canEdit: boolean;
  onClose: () => void;
}

export function PhotoViewer({ photo, title, canEdit, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { user, isManager } = useViewer();
  const { formatTimestamp } = useFormatter();
  const getUserName = useUserNames();
  const retry = useUploadRetry(photo.fileKey);
  const [isDeleting, setIsDeleting] = useState(false);

  const footer = (
    <>
      <Text variant="secondary" align="center">
        {joinParts(getUserName(photo.userId), formatTimestamp(photo.takenAt))}
      </Text>
      {photo.fileState === 'failed' && (
        <>
          <ErrorText message={retry.errorMessage ?? t('sync.uploadFailed')} />
          <Button
            variant="primary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void retry.run()}
          />
        </>
      )}
      {canEdit && (isManager || photo.userId === user.id) && (
        <Button icon="delete" label={t('photos.delete')} onPress={() => setIsDeleting(true)} />
      )}
    </>
  );
  return (
    <>
      <Sheet title={title} body="fill" onClose={onClose} footer={footer}>
        <ZoomableView>
          <PhotoImage photo={photo} contentFit="contain" />
        </ZoomableView>
      </Sheet>
      {isDeleting && (
        <ConfirmSheet
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePhoto(workspace, photo, title)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
