import {bytesToHex, randomBytes} from '@noble/ciphers/utils.js';

export function generateId(): string {
  return bytesToHex(randomBytes(16));
}
