import { bytesToHex } from '@noble/hashes/utils.js';
import type { Crypto } from '../ports';

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A version 4 UUID from the first 16 of these bytes. */
export function idFromBytes(bytes: Uint8Array): string {
  return bytesToHex(bytes.subarray(0, 16)).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}

export function randomId(crypto: Crypto): string {
  return idFromBytes(crypto.randomBytes(16));
}
