import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/menu';
import { useServices } from '@/contexts/services';
import type { PickedImage } from '@/lib/device/types';

/** Resolves to the images that the user took or chose, which is none if they cancel. */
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
  const { images } = useServices();

  async function takePhoto(): Promise<PickedImage[]> {
    const image = await images.takePhoto();
    return image ? [image] : [];
  }

  return (
    <MenuSheet
      title={t('photos.add')}
      onClose={onClose}
      items={[
        { label: t('photos.take'), icon: 'photo-camera', onPress: () => onChoose(takePhoto) },
        {
          label: t('photos.choose'),
          icon: 'photo-library',
          onPress: () => onChoose(() => images.pickPhotos(maxCount)),
        },
      ]}
    />
  );
}
