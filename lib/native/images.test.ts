import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeImages } from './images';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resizeImage = (width: number, height: number) =>
  nativeImages.resize({ uri: 'file:///cache/original.heic', width, height }, 1600);

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
});

test('a cancelled picker resolves to no images', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImages.pickPhotos(3)).toEqual([]);
});

test('the picker allows no more images than were requested', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [] });

  await nativeImages.pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 3 }),
  );
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 1200, []],
])('an image of %i by %i px is resized with %j', async (width, height, expectedCalls) => {
  await resizeImage(width, height);

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test('a small image is still saved as a JPEG', async () => {
  expect(await resizeImage(800, 600)).toBe('file:///cache/resized.jpg');
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a full disk is reported, and the bitmap is released', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(resizeImage(4000, 3000)).rejects.toThrow('ENOSPC');
  expect(mockImage.release).toHaveBeenCalled();
});
