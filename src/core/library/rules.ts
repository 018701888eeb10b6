import { AppError } from '../errors';
import type { Area } from '../kinds/areas';
import type { RecordRow } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { RecordMeta } from '../records/types';
import { newRecord, raised } from '../records/versions';
import { MAX_FOLDER_NAME_LENGTH, MAX_TITLE_LENGTH } from './types';

export function checkedTitle(title: string): string {
  if ([...title].length > MAX_TITLE_LENGTH)
    throw new AppError('core.titleTooLong', { max: MAX_TITLE_LENGTH });
  return title;
}

export function checkedFolderName(typed: string): string {
  const name = typed.trim();
  if (name === '' || [...name].length > MAX_FOLDER_NAME_LENGTH) {
    throw new AppError('core.badFolderName', { max: MAX_FOLDER_NAME_LENGTH });
  }
  return name;
}

/** A folder that was deleted meanwhile will do: what is put in it is shown at the root. */
export function folderRow(records: RecordStore, folderId: string | null, area: Area): RecordRow | undefined {
  const folder = records.row(folderId);
  if (folderId !== null && (folder?.kind !== 'folder' || folder.area !== area))
    throw new AppError('core.badFolder');
  return folder;
}

/** Protected from birth where need be, so that its content never reaches the disk unencrypted. */
export function bornIn(records: RecordStore, birth: Parameters<typeof newRecord>[0]): RecordMeta {
  const meta = newRecord(birth, records.deviceId, records.now());
  const guarded = folderRow(records, birth.parentId, birth.area)?.protected || birth.locked;
  return guarded ? { ...meta, locks: raised({}, records.deviceId) } : meta;
}
