import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DecryptionError, decryptJson, encryptJson } from './encryption';

test('any JSON value survives a round trip', () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      const encrypted = encryptJson('key', 'row', JSON.parse(json));
      expect(decryptJson('key', 'row', encrypted)).toEqual(JSON.parse(json));
    }),
  );
});

test.each([
  ['another key', 'row'],
  ['key', 'another row'],
])('decryption fails with "%s" and "%s"', (secretKey, rowId) => {
  expect(() => decryptJson(secretKey, rowId, encryptJson('key', 'row', 'token'))).toThrow(DecryptionError);
});

test('decryption fails if any byte is changed', () => {
  const encrypted = encryptJson('key', 'row', 'token');
  for (const [index, byte] of encrypted.entries()) {
    expect(() => decryptJson('key', 'row', encrypted.with(index, byte ^ 1))).toThrow(DecryptionError);
  }
});
