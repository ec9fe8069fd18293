import type { PickedImage } from '@/lib/device/types';

const PHOTO_SIZE = { width: 3200, height: 2400 };

export const SCENE_URL = '/gauge.svg';

/** Stands in for the camera with a drawn pressure gauge, at a phone camera's size. */
export async function drawPhoto(): Promise<PickedImage> {
  const image = new Image();
  image.src = SCENE_URL;
  await image.decode();
  const canvas = new OffscreenCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    ...PHOTO_SIZE,
  };
}

/** The picker and the resizer have browser builds of their own. */
export { nativeImages as browserImages } from '@/lib/native/images';
