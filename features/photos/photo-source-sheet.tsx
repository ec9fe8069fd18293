import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useServices } from '@/contexts/services';
import { PermissionDeniedError } from '@/lib/device/errors';
import type { PickedImage } from '@/lib/device/types';

import { CaptureSheet } from './capture-sheet';

/**
 * Resolves to the images that the user took or chose, which is none if they cancel.
 * Rejects with `PermissionDeniedError` without the camera, or with the camera's own error.
 */
export type ImageSource = () => Promise<PickedImage[]>;

interface PhotoSourceSheetProps {
  maxCount: number;
  onChoose: (source: ImageSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  maxCount,
  onChoose,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { camera, images } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);

  function chooseSource(source: ImageSource): void {
    onClose();
    onChoose(source);
  }

  function reportError(error: unknown): void {
    chooseSource(() => Promise.reject(error));
  }

  async function openCamera(): Promise<void> {
    if (!(await camera.requestPermission())) throw new PermissionDeniedError('camera');
    setIsCapturing(true);
  }

  if (isCapturing) {
    return (
      <CaptureSheet
        onCapture={(image) => chooseSource(async () => [image])}
        onError={reportError}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="photo-camera"
          title={t('photos.take')}
          trailing={null}
          onPress={() => void openCamera().catch(reportError)}
        />
        <ListRow
          icon="photo-library"
          title={t('photos.choose')}
          trailing={null}
          onPress={() => chooseSource(() => images.pickPhotos(maxCount))}
        />
      </ListGroup>
    </Sheet>
  );
}
