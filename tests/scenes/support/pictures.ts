import { bytesSource, uploadAttachment } from '@/core/media/upload';
import type { App } from '../../e2e/support/app';
import { seascape } from '../../e2e/support/canvas';

const SKIES = {
  dawn: [
    [70, 110, 190],
    [255, 170, 90],
  ],
  dusk: [
    [40, 30, 90],
    [230, 90, 110],
  ],
};

/** Stages an image for the next item that names it. */
export async function stagedImage({ workspace }: App, sky: keyof typeof SKIES) {
  const [top, bottom] = SKIES[sky];
  const upload = async () =>
    (await uploadAttachment(workspace.media, bytesSource(seascape(top!, bottom!)), { extension: 'png' })).id;
  return { type: 'image' as const, attachmentId: await upload(), thumbnailId: await upload() };
}
