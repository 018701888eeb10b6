import { extensionOf } from '@/core/files/names';
import { safeFileName } from '@/core/media/names';
import { workspace } from './connection';
import type * as Phone from './share';

/** A page cannot tell when its download has begun, so the address outlives the click by this long. */
const DOWNLOAD_START_MS = 60_000;

function download(href: string, name: string, release: () => void): void {
  Object.assign(document.createElement('a'), {
    href,
    download: safeFileName(name, extensionOf(name)),
  }).click();
  setTimeout(release, DOWNLOAD_START_MS);
}

export const shareUrl: typeof Phone.shareUrl = async (url, { name }) =>
  download(url, name, () => void workspace.media.release(url));

export const shareBytes: typeof Phone.shareBytes = async (bytes, { name, mime }) => {
  const url = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
  download(url, name, () => URL.revokeObjectURL(url));
};
