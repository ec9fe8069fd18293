import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';

import type { TagReader } from '@/lib/device/scan';
import { RuleError } from '@/lib/errors';

/** ISO 14443-A and ISO 15693, the two families that both platforms can poll for. */
const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV];

// Closing takes a second on Android. The tag is reported at once, and the next read waits.
let sessionClosing: Promise<void> = Promise.resolve();
// The library ignores a cancellation that comes before its request.
let isCancelled = false;

/** Android reports an ISO 15693 UID with its least significant byte first, unlike iOS. */
function normalizeUid(uid: string, technology: NfcTech | null): string {
  const bytes = uid.toUpperCase().match(/../g) ?? [];
  return (technology === NfcTech.NfcV ? bytes.reverse() : bytes).join('');
}

async function requestUid(prompt: string): Promise<string> {
  const technology = await NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: prompt });
  const tag = await NfcManager.getTag({ readNdef: false });
  if (!tag?.id) throw new Error('The NFC tag has no UID.');
  return normalizeUid(tag.id, technology);
}

export const nativeTagReader: TagReader = {
  async readTag(prompt) {
    isCancelled = false;
    if (!(await NfcManager.isSupported())) throw new RuleError('scan.tag.unsupported');
    await NfcManager.start();
    if (!(await NfcManager.isEnabled())) throw new RuleError('scan.tag.disabled');
    await sessionClosing;
    if (isCancelled) return null;
    try {
      return await requestUid(prompt);
    } catch (error) {
      if (error instanceof NfcError.UserCancel) return null;
      throw new RuleError('scan.tag.readFailed');
    } finally {
      sessionClosing = NfcManager.cancelTechnologyRequest();
    }
  },

  async cancelRead() {
    isCancelled = true;
    await NfcManager.cancelTechnologyRequest();
  },
};
