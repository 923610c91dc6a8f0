import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

/** The stored format: one version byte, the IV, the authentication tag, then JSON encrypted with AES-256-GCM. */
const FORMAT_VERSION = 1;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const TAG_OFFSET = 1 + IV_LENGTH;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_LENGTH;

export class DecryptionError extends Error {}

const deriveKey = (secretKey: string) => Buffer.from(hkdfSync('sha256', secretKey, '', 'provider data', 32));

/** `rowId` is authenticated with the value, so a ciphertext copied to another row does not decrypt. */
export function encryptJson(secretKey: string, rowId: string, value: unknown): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(secretKey), iv).setAAD(Buffer.from(rowId));
  const ciphertext = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([Buffer.of(FORMAT_VERSION), iv, cipher.getAuthTag(), ...ciphertext]);
}

export function decryptJson(secretKey: string, rowId: string, encrypted: Uint8Array): unknown {
  if (encrypted[0] !== FORMAT_VERSION) throw new DecryptionError(`Unknown format version ${encrypted[0]}`);
  try {
    const iv = encrypted.subarray(1, TAG_OFFSET);
    const decipher = createDecipheriv('aes-256-gcm', deriveKey(secretKey), iv, { authTagLength: TAG_LENGTH })
      .setAAD(Buffer.from(rowId))
      .setAuthTag(encrypted.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    const plaintext = Buffer.concat([decipher.update(encrypted.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
    return JSON.parse(plaintext.toString());
  } catch (cause) {
    throw new DecryptionError('The value is damaged or was encrypted with another SECRET_KEY', { cause });
  }
}
