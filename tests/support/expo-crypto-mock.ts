import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// The part of expo-crypto that the app uses, with real AES-256-GCM from Node.

export { randomUUID } from 'node:crypto';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

function createKey(bytes: Buffer) {
  return { bytes, encoded: async (encoding: BufferEncoding) => bytes.toString(encoding) };
}

function createSealedData(nonce: Buffer, ciphertext: Buffer, tag: Buffer) {
  return {
    nonce,
    ciphertext,
    tag,
    combined: async (encoding: BufferEncoding) => Buffer.concat([nonce, ciphertext, tag]).toString(encoding),
  };
}

type Key = ReturnType<typeof createKey>;

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(KEY_BYTE_COUNT)),
  import: async (text: string, encoding: BufferEncoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromParts(nonce: string, ciphertextWithTag: string, tagLength: number) {
    const bytes = Buffer.from(ciphertextWithTag, 'base64');
    return createSealedData(
      Buffer.from(nonce, 'base64'),
      bytes.subarray(0, -tagLength),
      bytes.subarray(-tagLength),
    );
  },
};

export async function aesEncryptAsync(plaintext: Uint8Array, key: Key) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return createSealedData(
    nonce,
    Buffer.concat([cipher.update(plaintext), cipher.final()]),
    cipher.getAuthTag(),
  );
}

export async function aesDecryptAsync(
  { nonce, ciphertext, tag }: ReturnType<typeof createSealedData>,
  key: Key,
) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, nonce).setAuthTag(tag);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
