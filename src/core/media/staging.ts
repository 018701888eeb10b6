import { bytesToHex } from '@noble/hashes/utils.js';
import { createQueue } from '../jobs/queue';
import { infoOf } from '../library/items';
import { openKey, sealKey } from '../lock/sealing';
import { randomId } from '../records/ids';
import type { StoredAttachment } from '../records/types';
import type { AppWindow } from '../workspace/appWindow';
import type { AttachmentWriter, InterruptedUpload, Upload } from '../workspace/service';
import { sha256Of, UPLOADS_FOLDER, type StoredBlob } from './blobs';
import { attachmentSink, decryptingReader, plainSize } from './cipher';

export interface UploadRow {
  id: string;
  note: string;
  /** JSON: where it was bound, its extension, and whether it was finished. */
  destination: string;
  vault_id: string | null;
  sealed_key: Uint8Array | null;
  blob: string | null;
}

/** An extension becomes part of a path, so one that is not plain letters and digits is left off. */
function safeExtension(extension: string): string {
  return /^[a-z0-9]{1,16}$/i.test(extension) ? extension.toLowerCase() : '';
}

export async function stage(window: AppWindow, upload: Upload): Promise<AttachmentWriter> {
  const { records, blobs, vaults, ports, activeUploads } = window.device;
  const { crypto, database } = ports;
  const { folderId, itemId, recoveryNote, size } = upload;
  if (size !== undefined) await blobs.requireRoom(size);

  const id = randomId(crypto);
  const extension = safeExtension(upload.extension);
  const guard = [records.row(itemId), records.row(folderId)].find((row) => row?.protected);
  const vault = guard && vaults.choose(guard.vault_id);
  const key = guard ? crypto.randomBytes(32) : null;
  activeUploads.add(id);
  const sink = attachmentSink(crypto, await blobs.create(id), key);
  if (recoveryNote !== undefined) {
    const sealed = vault && key ? [vault.id, sealKey(crypto, vault, key)] : [null, null];
    const destination = JSON.stringify({ folderId, itemId, extension });
    database.run('INSERT INTO uploads VALUES (?, ?, ?, ?, ?, NULL)', [
      id,
      recoveryNote,
      destination,
      ...sealed,
    ]);
  }

  const inTurn = createQueue();
  const forget = window.onClose(async () => {
    if (window.writers.delete(id)) await inTurn(() => sink.abandon(recoveryNote !== undefined));
    activeUploads.delete(id);
  });
  const writer: AttachmentWriter = {
    id,
    append: (bytes) => inTurn(() => sink.append(bytes)),
    flush: () => inTurn(sink.flush),
    finish: () =>
      inTurn(async () => {
        const held = await sink.commit(id, extension, (name) => {
          const sql =
            "UPDATE uploads SET blob = ?, destination = json_set(destination, '$.finished', 1) WHERE id = ?";
          if (recoveryNote !== undefined) database.run(sql, [name, id]);
        });
        window.writers.delete(id);
        window.holds.add({ ...held, itemId: itemId ?? null, staged: true });
        if (recoveryNote === undefined) {
          forget();
          activeUploads.delete(id);
        }
        return infoOf(held.attachment);
      }),
    abort: () => inTurn(() => unstage(window, id).then(() => sink.abandon())),
  };
  window.writers.set(id, writer);
  return writer;
}

export async function unstage({ device, holds, writers }: AppWindow, id: string): Promise<void> {
  writers.delete(id);
  const hold = holds.find(null, id);
  if (hold) holds.drop(hold);
  device.ports.database.run('DELETE FROM uploads WHERE id = ?', [id]);
  // A restore drops thousands of holds on blobs that records now name.
  const named = 'SELECT 1 FROM record_blobs WHERE blob = ? LIMIT 1';
  if (!device.ports.database.get(named, [hold?.attachment.blob ?? ''])) await device.blobs.collect();
}

/** Stages what a kill left of an upload. Null when nothing is left, or its key is not at hand. */
export async function stageInterrupted(window: AppWindow, row: UploadRow): Promise<InterruptedUpload | null> {
  const { blobs, ports } = window.device;
  const { crypto, database, files } = ports;
  const privateKey = window.access.keyFor(row.vault_id);
  if (row.sealed_key && !privateKey) return null;
  const key = row.sealed_key && privateKey && openKey(crypto, privateKey, row.sealed_key);
  const { extension, finished, ...destination } = JSON.parse(row.destination) as Upload & { finished?: 1 };

  const path = `${UPLOADS_FOLDER}/${row.id}`;
  let blob: StoredBlob;
  if ((await files.size(path)) !== null) {
    blob = await blobs.adopt(path, key ? 'enc' : extension, (name) =>
      database.run('UPDATE uploads SET blob = ? WHERE id = ?', [name, row.id]),
    );
  } else if (row.blob) {
    blob = { name: row.blob, release: blobs.pin(row.blob) };
  } else {
    await unstage(window, row.id);
    return null;
  }

  const stored = await blobs.open(blob.name);
  const reader = key ? decryptingReader(crypto, stored, key, plainSize(stored.size, !finished)) : stored;
  const sha256 = key ? await sha256Of(ports, reader) : blob.name.slice(0, 64);
  const attachment: StoredAttachment = { id: row.id, extension, size: reader.size, sha256, blob: blob.name };
  if (key) attachment.key = bytesToHex(key);
  window.holds.add({ attachment, release: blob.release, itemId: null, staged: true });
  return { ...destination, note: row.note, attachmentId: row.id, protected: Boolean(key), reader };
}
