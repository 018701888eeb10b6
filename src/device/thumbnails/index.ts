import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import {
  DECODE_TIMEOUT_MS,
  THUMBNAIL,
  encodedSize,
  posterSecond,
  renditionFor,
  type EncodedImage,
  type Encoding,
  type Pictures,
} from '@/core/albums/pictures';
import type { Size } from '@/core/drawing/points';
import type { FileType } from '@/core/files/fileType';
import type { PickedFile } from '../pickers.types';

type NativeImage = Exclude<Parameters<typeof ImageManipulator.manipulate>[0], string> & Size;

const FORMATS = { jpeg: SaveFormat.JPEG, webp: SaveFormat.WEBP };

/** Bitmaps lie outside the JavaScript heap, where a batch of them would pile up before a collection. */
async function borrow<Held extends { release(): void }, Result>(
  held: Held,
  work: (held: Held) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(held);
  } finally {
    held.release();
  }
}

async function encode(image: NativeImage, encoding: Encoding): Promise<EncodedImage> {
  const { uri } = await borrow(ImageManipulator.manipulate(image), async (context) =>
    borrow(await context.resize(encodedSize(image, encoding)).renderAsync(), (resized) =>
      resized.saveAsync({ format: FORMATS[encoding.format], compress: encoding.quality }),
    ),
  );
  const saved = new File(uri);
  try {
    return { bytes: await saved.bytes(), extension: encoding.format };
  } finally {
    saved.delete();
  }
}

/** Rejects when this device cannot decode the image. */
export function drawImage(file: PickedFile, type: FileType, thumbnail = THUMBNAIL): Promise<Pictures> {
  const rendition = renditionFor(type);
  return borrow(ImageManipulator.manipulate(file.uri), async (context) =>
    borrow(await context.renderAsync(), async (image) => ({
      width: image.width,
      height: image.height,
      thumbnail: await encode(image, thumbnail),
      rendition: rendition ? await encode(image, rendition) : undefined,
    })),
  );
}

function whenReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (error?: Error): void => {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    };
    const timer = setTimeout(() => settle(new Error('The video did not load')), DECODE_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') settle();
      if (status === 'error') settle(new Error(error?.message));
    });
  });
}

/** Rejects when this device cannot decode the video. */
export function drawVideo(file: PickedFile): Promise<Pictures> {
  return borrow(createVideoPlayer(null), async (player) => {
    await Promise.all([whenReady(player), player.replaceAsync(file.uri)]);
    const [frame] = await player.generateThumbnailsAsync([posterSecond(player.duration)]);
    if (!frame) throw new Error('The video has no picture');
    return borrow(frame, async () => ({
      width: frame.width,
      height: frame.height,
      thumbnail: await encode(frame, THUMBNAIL),
      durationMs: Math.round(player.duration * 1000),
    }));
  });
}
