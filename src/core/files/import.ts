import type { EncodedImage } from '../albums/pictures';
import type { ItemsApi } from '../library/types';
import type { Destination, MediaApi } from '../media/types';
import { bytesSource, uploadAttachment, type ByteSource } from '../media/upload';
import { examine, type Decoders, type ImportKind, type NamedSource } from './examine';
import { formatOf } from './fileType';
import { titleFor } from './names';
import type { StoredFile } from './stored';

/** May throw, to cancel. */
type OnProgress = (done: number, total: number) => void;

interface Stager {
  file(source: ByteSource, extension: string, onProgress?: OnProgress): Promise<string>;
  image(image: EncodedImage): Promise<string>;
}

/** Runs work that stages several attachments, and drops them all if any part of it fails. */
export async function staging<Result>(
  media: MediaApi,
  destination: Destination,
  work: (stage: Stager) => Promise<Result>,
): Promise<Result> {
  const staged: string[] = [];
  const file: Stager['file'] = async (source, extension, onProgress) => {
    const { id } = await uploadAttachment(media, source, { ...destination, extension }, onProgress);
    staged.push(id);
    return id;
  };
  try {
    return await work({ file, image: ({ bytes, extension }) => file(bytesSource(bytes), extension) });
  } catch (error) {
    await Promise.allSettled(staged.map((id) => media.abort(id)));
    throw error;
  }
}

/** Makes an item of a file, whose bytes are kept as they are. On failure nothing is left behind. */
export async function importFile<Source extends NamedSource>(
  { media, items }: { media: MediaApi; items: Pick<ItemsApi, 'create'> },
  file: Source,
  into: { kind: ImportKind; folderId: string | null },
  decoders: Decoders<Source>,
  onProgress?: OnProgress,
): Promise<string> {
  const { kind, folderId } = into;
  const { type, pictures, codec } = await examine(file, kind, decoders);

  return staging(media, { folderId }, async (stage) => {
    const stored: StoredFile = {
      attachmentId: await stage.file(file, type.extension, onProgress),
      extension: type.extension,
      mime: type.mime,
      size: file.size,
      picture: pictures && {
        width: pictures.width,
        height: pictures.height,
        thumbnailId: await stage.image(pictures.thumbnail),
        renditionId: pictures.rendition ? await stage.image(pictures.rendition) : null,
      },
      video: formatOf(type.mime) === 'video' ? { codec, durationMs: pictures?.durationMs ?? 0 } : null,
    };
    const payload = kind === 'file' ? { ...stored, receipt: null } : { ...stored, albumIds: [] };
    return (await items.create({ kind, folderId, title: titleFor(file.name), payload })).id;
  });
}
