import {
  DECODE_TIMEOUT_MS,
  THUMBNAIL,
  encodedSize,
  fitInside,
  isHeif,
  posterSecond,
  renditionFor,
  type EncodedImage,
  type Encoding,
} from '@/core/albums/pictures';
import type { Size } from '@/core/drawing/points';
import type { FileType } from '@/core/files/fileType';
import { decodeHeif } from './heif.web';
import type * as Phone from './index';

const VECTOR_BOX: Size = { width: 2048, height: 2048 };

async function encode(source: CanvasImageSource, size: Size, encoding: Encoding): Promise<EncodedImage> {
  const { width, height } = encodedSize(size, encoding);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: `image/${encoding.format}`, quality: encoding.quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), extension: blob.type.replace('image/', '') };
}

/** Only an image element reads SVG, and inside one it neither runs script nor loads anything. */
async function decodeSvg(blob: Blob): Promise<ImageBitmap> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(blob) });
  try {
    await image.decode();
    const { width, height } = fitInside(image, VECTOR_BOX);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
    return canvas.transferToImageBitmap();
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

async function decode(bytes: Uint8Array, type: FileType): Promise<ImageBitmap> {
  if (isHeif(type)) return createImageBitmap(await decodeHeif(bytes));
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: type.mime });
  return type.mime === 'image/svg+xml' ? decodeSvg(blob) : createImageBitmap(blob);
}

export const drawImage: typeof Phone.drawImage = async (file, type, thumbnail = THUMBNAIL) => {
  const bitmap = await decode(await file.read(0, file.size), type);
  const rendition = renditionFor(type);
  try {
    return {
      width: bitmap.width,
      height: bitmap.height,
      thumbnail: await encode(bitmap, bitmap, thumbnail),
      rendition: rendition ? await encode(bitmap, bitmap, rendition) : undefined,
    };
  } finally {
    bitmap.close();
  }
};

function reach(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, () => resolve());
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
    setTimeout(() => reject(new Error('The video did not load')), DECODE_TIMEOUT_MS);
  });
}

export const drawVideo: typeof Phone.drawVideo = async (file) => {
  const video = Object.assign(document.createElement('video'), { muted: true, src: file.uri });
  try {
    await reach(video, 'loadedmetadata');
    // Without a decoder for the picture, a browser plays the sound alone and reports no error.
    if (video.videoWidth === 0) throw new Error('The video has no picture');
    // Screen recorders write WebM without a length.
    const seconds = Number.isFinite(video.duration) ? video.duration : 0;
    video.currentTime = posterSecond(seconds);
    await reach(video, 'seeked');
    const size = { width: video.videoWidth, height: video.videoHeight };
    return {
      ...size,
      thumbnail: await encode(video, size, THUMBNAIL),
      durationMs: Math.round(seconds * 1000),
    };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
};
