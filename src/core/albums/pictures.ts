import { scaleToFit, type Size } from '../drawing/points';
import type { FileType } from '../files/fileType';

export interface EncodedImage {
  bytes: Uint8Array;
  extension: string;
}

/** What a device draws from an image or a video. The size is the upright one. */
export interface Pictures extends Size {
  thumbnail: EncodedImage;
  /** Stands in for an image that not every platform can show. */
  rendition?: EncodedImage;
  durationMs?: number;
}

export interface Encoding {
  longestEdge: number;
  format: 'jpeg' | 'webp';
  quality: number;
}

/** WebP keeps transparency. */
export const THUMBNAIL: Encoding = { longestEdge: 512, format: 'webp', quality: 0.8 };

const SHOWN_EVERYWHERE = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

export function isHeif({ mime }: FileType): boolean {
  return mime.startsWith('image/hei');
}

export function renditionFor(type: FileType): Encoding | null {
  if (SHOWN_EVERYWHERE.includes(type.mime)) return null;
  // Phones' photos are opaque and large, and JPEG encodes them several times faster.
  return { longestEdge: 4096, format: isHeif(type) ? 'jpeg' : 'webp', quality: 0.9 };
}

/** The largest size of the same shape that fits the box. */
export function fitInside(size: Size, box: Size): Size {
  const scale = scaleToFit(size, box);
  return { width: size.width * scale, height: size.height * scale };
}

/** In whole pixels, and never enlarged. */
export function encodedSize(size: Size, { longestEdge }: Encoding): Size {
  const edge = Math.min(longestEdge, Math.max(size.width, size.height));
  const { width, height } = fitInside(size, { width: edge, height: edge });
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Clips often open on black, so the poster is taken a little way in. */
export function posterSecond(durationSeconds: number): number {
  return Math.min(1, durationSeconds / 4);
}

/** A decoder that has not answered by now is taken to be unable. */
export const DECODE_TIMEOUT_MS = 30_000;
