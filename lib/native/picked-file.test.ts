import { File, Paths } from 'expo-file-system';

import { decodeText } from '@/lib/csv/encoding';
import { readFileBytes } from '@/lib/csv/refusals';

import { nativeDocumentServices } from './document';

jest.mock('react-native-pdf', () => 'Pdf');

/** Writes to expo-file-system's own in-memory stand-in, and opens the file by its URI. */
async function openPickedFile(name: string, content: Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create();
  await file.write(content);
  return nativeDocumentServices.openPickedFile(file.uri);
}

test('a picked Windows-1252 file with a space in its name is read as its text', async () => {
  const file = await openPickedFile('my list.csv', Uint8Array.of(0x43, 0x6c, 0xe9, 0x3b, 0x80));

  const bytes = await readFileBytes(file);

  expect(decodeText(bytes, 'windows-1252')).toBe('Clé;€');
});

test("a picked file's size is known before it is read", async () => {
  const file = await openPickedFile('list.csv', new Uint8Array(12));

  expect(file.size).toBe(12);
});
