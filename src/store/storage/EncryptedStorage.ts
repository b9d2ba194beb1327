import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';
import {Buffer} from 'buffer';
import type {Keychain, KeyValueStorage} from '../../adapters/device';

const FORMAT_VERSION = '1';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;
// Android writes a value over about 2 MB but then cannot read it.
const MAX_CHUNK_LENGTH = 1_000_000;

/** A stored value that fails authentication. Reading it again cannot succeed. */
export class CorruptValueError extends Error {}

/**
 * Key-value storage, encrypted with a key that the keychain holds.
 *
 * Format 1: `key` holds "1:<chunk count>:<chunk 0>" and `key#n` holds chunk n. Joined, the chunks
 * are the base64 of a nonce and the XChaCha20-Poly1305 ciphertext, with `key` as associated data.
 */
export class EncryptedStorage {
  private isClosed = false;
  private latestWrite: Promise<void> = Promise.resolve();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly secretKey: Uint8Array,
    private readonly prefix: string,
  ) {}

  static async open(
    storage: KeyValueStorage,
    keychain: Keychain,
  ): Promise<EncryptedStorage> {
    let keyHex = await keychain.getSecret('storageKey');
    if (keyHex === null) {
      // Anything stored under an earlier key can never be read again.
      await storage.removeMany(await storage.getAllKeys());
      keyHex = bytesToHex(randomBytes(KEY_BYTE_COUNT));
      await keychain.setSecret('storageKey', keyHex);
    }
    return new EncryptedStorage(storage, hexToBytes(keyHex), '');
  }

  /** A view of the keys below `name`. */
  createNamespace(name: string): EncryptedStorage {
    return new EncryptedStorage(
      this.storage,
      this.secretKey,
      `${this.prefix}${name}/`,
    );
  }

  /** Resolves to null only if nothing is stored. A failed read or decryption rejects. */
  async getItem(key: string): Promise<string | null> {
    const fullKey = this.prefix + key;
    const head = await this.storage.getItem(fullKey);
    if (head === null) {
      return null;
    }
    const [version, chunkCount, ...chunks] = head.split(':');
    if (version !== FORMAT_VERSION) {
      throw new Error(
        `Unsupported storage format version ${version} in ${fullKey}`,
      );
    }
    for (let index = 1; index < Number(chunkCount); index++) {
      chunks.push((await this.storage.getItem(`${fullKey}#${index}`)) ?? '');
    }
    try {
      const bytes = toByteArray(chunks.join(''));
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const ciphertext = bytes.subarray(NONCE_BYTE_COUNT);
      // Hermes has no TextDecoder.
      return Buffer.from(
        this.createCipher(fullKey, nonce).decrypt(ciphertext),
      ).toString();
    } catch (error) {
      throw new CorruptValueError(`Cannot decrypt ${fullKey}: ${error}`);
    }
  }

  async getJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.getItem(key)) ?? 'null');
  }

  setItem(key: string, value: string): Promise<void> {
    return this.writeEntries([[key, value]]);
  }

  /** Writes all the values or none. */
  setJson(valuesByKey: Record<string, unknown>): Promise<void> {
    return this.writeEntries(
      Object.entries(valuesByKey).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    );
  }

  removeItem(key: string): Promise<void> {
    return this.removeKeys(
      fullKey => fullKey.split('#')[0] === this.prefix + key,
    );
  }

  /** Removes everything in this namespace. */
  clear(): Promise<void> {
    return this.removeKeys(fullKey => fullKey.startsWith(this.prefix));
  }

  /** Ignores later writes, so that a response that arrives after sign-out is not stored. */
  close(): void {
    this.isClosed = true;
  }

  private async writeEntries(
    entries: [key: string, value: string][],
  ): Promise<void> {
    if (!this.isClosed) {
      const chunks = entries.flatMap(([key, value]) =>
        this.encryptToChunks(this.prefix + key, value),
      );
      await this.enqueueWrite(() =>
        this.storage.setMany(Object.fromEntries(chunks)),
      );
    }
  }

  /** The native storage runs concurrent calls on several threads, in no fixed order. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.latestWrite = this.latestWrite.then(write, write);
    return this.latestWrite;
  }

  private encryptToChunks(
    fullKey: string,
    value: string,
  ): [key: string, chunk: string][] {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const ciphertext = this.createCipher(fullKey, nonce).encrypt(
      utf8ToBytes(value),
    );
    const text = fromByteArray(concatBytes(nonce, ciphertext));
    const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
    return Array.from({length: chunkCount}, (_, index) => {
      const chunk = text.slice(
        index * MAX_CHUNK_LENGTH,
        (index + 1) * MAX_CHUNK_LENGTH,
      );
      return index === 0
        ? [fullKey, `${FORMAT_VERSION}:${chunkCount}:${chunk}`]
        : [`${fullKey}#${index}`, chunk];
    });
  }

  private createCipher(fullKey: string, nonce: Uint8Array) {
    return xchacha20poly1305(this.secretKey, nonce, utf8ToBytes(fullKey));
  }

  private removeKeys(isMatch: (fullKey: string) => boolean): Promise<void> {
    return this.enqueueWrite(async () =>
      this.storage.removeMany(
        (await this.storage.getAllKeys()).filter(isMatch),
      ),
    );
  }
}
