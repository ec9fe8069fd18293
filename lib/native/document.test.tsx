import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import type { TFunction } from 'i18next';

import { describeError } from '@/lib/describe-error';

import { nativeDocumentServices } from './document';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// The library's own JavaScript runs, over stand-ins for its two native parts.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'RNPDFPdfView');

const { documentPicker, PdfView } = nativeDocumentServices;

describe('the document picker', () => {
  test('it hands over a copy of a file of the requested types', async () => {
    const asset = { uri: 'file:///cache/a.pdf', name: 'a.pdf', size: 8, lastModified: 0 };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...asset, mimeType: 'application/pdf' }] });

    const file = await documentPicker.pickFile(['application/pdf']);

    expect(file).toEqual({ uri: asset.uri, name: 'a.pdf', size: 8, mime: 'application/pdf' });
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['application/pdf'], copyToCacheDirectory: true }),
    );
  });

  test('cancelling gives no file', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile(['application/pdf'])).toBeNull();
  });

  test.each([
    'write failed: ENOSPC (No space left on device)',
    '“a.pdf” couldn’t be copied because there isn’t enough space.',
  ])('a copy that fails with "%s" is reported as a full disk', async (message) => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error(message));

    const error = await documentPicker.pickFile(['application/pdf']).catch((cause) => cause);

    expect(describeError(error, ((key: string) => key) as TFunction)).toBe('errors.storageFull');
  });
});

describe('the PDF view', () => {
  async function renderPdf() {
    const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
    await render(<PdfView uri="file:///My%20Documents/a.pdf" {...handlers} />);
    const [nativeView] = screen.container.queryAll((element) => 'path' in element.props);
    const emit = (message: string) =>
      fireEvent(nativeView!, 'change', { nativeEvent: { message } });
    return { ...handlers, nativeView, emit };
  }

  test('it opens the local file in place', async () => {
    const { nativeView } = await renderPdf();

    expect(nativeView?.props.path).toBe('/My Documents/a.pdf');
  });

  test('it reports the first page on load, then each page that is scrolled to', async () => {
    const { emit, onPageChange } = await renderPdf();

    await emit('loadComplete|12|595|842|[]');
    await emit('pageChanged|3|12');

    expect(onPageChange.mock.calls).toEqual([
      [1, 12],
      [3, 12],
    ]);
  });

  test('it reports a file that needs a password', async () => {
    const { emit, onError } = await renderPdf();

    await emit('error|Password required or incorrect password.');

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
