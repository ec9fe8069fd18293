import { PermissionDeniedError } from '@/lib/device/errors';
import type { ImageService, PickedImage } from '@/lib/device/types';
import { nativeImages } from '@/lib/native/images';

import { useControls } from '../preview/controls';

const PHOTO_SIZE = { width: 3200, height: 2400 };

/** Stands in for the camera with a drawn pressure gauge, at a phone camera's size. */
export async function drawPhoto(): Promise<PickedImage> {
  const image = new Image();
  image.src = '/gauge.svg';
  await image.decode();
  const canvas = new OffscreenCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    ...PHOTO_SIZE,
  };
}

export const browserImages: ImageService = {
  ...nativeImages,

  async takePhoto() {
    if (useControls.getState().isCameraDenied) throw new PermissionDeniedError('camera');
    return drawPhoto();
  },
};
