import { AppError } from '../errors';
import { AREAS } from '../kinds/areas';
import { storeUncovered } from '../lock/unprotect';
import { randomId } from '../records/ids';
import { metaOf, type RecordRow } from '../records/rows';
import { changed, LIVE, stateOf } from '../records/versions';
import type { AppWindow } from '../workspace/appWindow';
import { folderOf } from './entries';
import { bornIn, checkedFolderName, checkedTitle, folderRow } from './rules';
import type { LibraryApi } from './types';

export function createOrganising(window: AppWindow): Pick<LibraryApi, 'createFolder' | 'rename' | 'move'> {
  const { access, device } = window;
  const { records } = device;

  function moveOne(row: RecordRow, folderId: string | null): void {
    const target = folderRow(records, folderId, row.area);
    if (target && stateOf(target) !== LIVE) throw new AppError('core.badFolder');
    if (row.parent_id === folderId) return;
    if (records.subtree(row, ({ kind }) => kind === 'folder').some(({ id }) => id === folderId)) {
      throw new AppError('core.folderInItself');
    }
    const meta = { ...changed(metaOf(row), records.deviceId, 'parentStamp'), parentId: folderId };
    if (records.row(row.shown_in)?.protected && !target?.protected)
      storeUncovered(records, access, row, meta);
    else records.putMeta(meta);
  }

  return {
    async createFolder({ area, parentId, name }) {
      if (!AREAS.includes(area)) throw new AppError('core.badFolder');
      if (parentId !== null) access.open(parentId);
      const meta = bornIn(records, { id: randomId(device.ports.crypto), kind: 'folder', area, parentId });
      records.put({
        ...meta,
        content: { form: 'plain', title: checkedFolderName(name), payload: 'null', attachments: [] },
      });
      return folderOf(access.open(meta.id), window);
    },
    async rename(id, typed) {
      const row = access.open(id);
      const title = row.kind === 'folder' ? checkedFolderName(typed) : checkedTitle(typed.trim());
      const content = access.content(row);
      if (title === content.title) return;
      const meta = changed(metaOf(row), records.deviceId, 'contentStamp');
      records.put({
        ...meta,
        updatedAt: records.now(),
        trash: LIVE,
        deletedAt: null,
        content: { ...content, title },
      });
    },
    async move(ids, folderId, jobId) {
      records.write(() => {
        for (const id of ids) moveOne(access.open(id), folderId);
      });
      await window.settle(jobId);
    },
  };
}
