import { nativeCrypto } from './crypto';

// The library's own JavaScript runs, over a stand-in for its native module.
jest.mock('@/node_modules/expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      createHash(algorithm).update(text).digest(options.encoding),
  };
});

test('the hash of a PKCE verifier is the one in RFC 7636, in padded Base64', async () => {
  expect(await nativeCrypto.hashSha256Base64('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw+cM=',
  );
});

test('each UUID is new', () => {
  expect(nativeCrypto.createUuid()).not.toBe(nativeCrypto.createUuid());
});
