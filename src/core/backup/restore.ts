import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import { uploadPieces, type ByteSource } from '../media/upload';
import type { Workspace } from '../workspace/types';
import { MANIFEST_ENTRY, MEDIA_FOLDER, parseManifest, RECORDS_ENTRY } from './format';
import type { RestoreResult } from './types';
import { readZip, type ZipEntry } from './zip/read';

const MAX_MANIFEST = 16 * 1024 * 1024;

interface RestoreDialogue {
  /** Asked when the backup holds items that were deleted here since. */
  shouldRevive(count: number): Promise<boolean>;
  /** May throw to cancel. */
  onProgress(done: number, total: number): void;
}

async function textOf(entry: ZipEntry): Promise<string> {
  const pieces: Uint8Array[] = [];
  for await (const piece of entry.pieces()) pieces.push(piece);
  return new TextDecoder().decode(concatBytes(...pieces));
}

/** Runs beside the picked file. Everything is staged and checked first, so a bad backup changes nothing. */
export async function restoreBackup(
  { backup, media }: Workspace,
  file: ByteSource,
  dialogue: RestoreDialogue,
): Promise<RestoreResult> {
  const entries = await readZip(file);
  // Unpacking and packing again puts everything in a folder.
  const [root, secondRoot] = [...entries.keys()]
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY}`))
    .map((name) => name.slice(0, -MANIFEST_ENTRY.length));
  // Of two backups in one archive, one would be passed over unseen.
  if (secondRoot !== undefined) throw new AppError('backup.foreign');
  const manifestEntry = entries.get(`${root}${MANIFEST_ENTRY}`);
  if (!manifestEntry || manifestEntry.size > MAX_MANIFEST) throw new AppError('backup.foreign');
  const manifest = await textOf(manifestEntry);
  parseManifest(manifest);

  const entry = (name: string): ZipEntry => {
    const found = entries.get(`${root}${name}`);
    if (!found) throw new AppError('backup.damaged');
    return found;
  };
  const staged: string[] = [];
  const stage = async (
    { size, pieces }: ZipEntry,
    extension: string,
    onPiece: (length: number) => void,
  ): Promise<string> => {
    const { id } = await uploadPieces(media, pieces(), { extension, size }, onPiece);
    staged.push(id);
    return id;
  };

  await media.beginBatch();
  try {
    const recordsId = await stage(entry(RECORDS_ENTRY), '', () => dialogue.onProgress(0, 1));
    const request = { manifest, recordsId, reviveDeleted: false };
    let plan = await backup.plan(request);
    if (plan.deletedSince > 0 && (await dialogue.shouldRevive(plan.deletedSince))) {
      request.reviveDeleted = true;
      plan = await backup.plan(request);
    }
    const total = plan.blobs.reduce((sum, name) => sum + entry(MEDIA_FOLDER + name).size, 0);
    let done = 0;
    // Staging names a blob by its hash, so one that was altered stays missing, and the restore refuses.
    for (const name of plan.blobs) {
      await stage(entry(MEDIA_FOLDER + name), name.split('.')[1] ?? '', (length) =>
        dialogue.onProgress((done += length), total),
      );
    }
    return await backup.restore(request);
  } finally {
    await media.endBatch();
    for (const id of staged) await media.abort(id);
  }
}
