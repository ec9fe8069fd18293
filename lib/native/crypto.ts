import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/lib/device/types';

export const nativeCrypto: CryptoService = {
  createUuid: randomUUID,
  hashSha256Base64: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
