import { NativeModules, Platform } from 'react-native';

type Callback = (error: string | null, result?: unknown) => void;

const IS_IOS = Platform.OS === 'ios';

/** What the native module replies, by method. An `Error` is passed as its message. */
let replies: Record<string, unknown>;
let calledMethods: string[];

// The library's own JavaScript runs, on a stand-in for its callback-based native module.
NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
for (const method of [
  'isSupported',
  'start',
  'isEnabled',
  'hasTagEventRegistration',
  'requestTechnology',
  'getTag',
  'cancelTechnologyRequest',
]) {
  NativeModules.NfcManager[method] = (...args: unknown[]) => {
    const callback = args.at(-1) as Callback;
    const reply = replies[method];
    calledMethods.push(method);
    if (reply instanceof Error) callback(reply.message);
    else callback(null, reply);
  };
}
const { nativeTagReader } = jest.requireActual<typeof import('./tag-reader')>('./tag-reader');

const readTag = () => nativeTagReader.readTag('Hold the device against the tag');

beforeEach(() => {
  calledMethods = [];
  replies = {
    isSupported: true,
    isEnabled: true,
    hasTagEventRegistration: true,
    requestTechnology: IS_IOS ? 'mifare' : 'NfcA',
    getTag: { id: '04a1b2c3' },
  };
});

test('a read resolves to the UID in upper case', async () => {
  expect(await readTag()).toBe('04A1B2C3');
});

test('an ISO 15693 tag has the same UID on both platforms', async () => {
  replies.requestTechnology = IS_IOS ? 'iso15693' : 'NfcV';
  replies.getTag = { id: IS_IOS ? 'E004010203040506' : '06050403020104E0' };

  expect(await readTag()).toBe('E004010203040506');
});

test('a read closes its session', async () => {
  await readTag();

  expect(calledMethods.at(-1)).toBe('cancelTechnologyRequest');
});

test('a cancelled read resolves to null', async () => {
  replies.requestTechnology = new Error(IS_IOS ? 'NFCError:200' : 'cancelled');

  expect(await readTag()).toBeNull();
});

test('a read that is cancelled before its session opens resolves to null', async () => {
  const reading = readTag();

  await nativeTagReader.cancelRead();

  expect(await reading).toBeNull();
});

test('a tag that leaves the field is reported, and the session is closed', async () => {
  replies.getTag = new Error(IS_IOS ? 'NFCError:100' : 'tag was lost');

  await expect(readTag()).rejects.toMatchObject({ messageKey: 'scan.tag.readFailed' });
  expect(calledMethods.at(-1)).toBe('cancelTechnologyRequest');
});

test('missing hardware is reported', async () => {
  replies.isSupported = false;

  await expect(readTag()).rejects.toMatchObject({ messageKey: 'scan.tag.unsupported' });
});

if (Platform.OS === 'android') {
  test('NFC that is switched off is reported', async () => {
    replies.isEnabled = false;

    await expect(readTag()).rejects.toMatchObject({ messageKey: 'scan.tag.disabled' });
  });
}
