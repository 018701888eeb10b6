import { AppError } from '../errors';
import { definitionOf, type Kind } from '../kinds';
import type { KindDefinition } from '../kinds/definition';
import { describe, parsePayload, type Description } from '../records/describe';
import { ID_PATTERN, randomId } from '../records/ids';
import { metaOf, type RecordRow } from '../records/rows';
import type { PlainContent, RecordMeta, StoredAttachment } from '../records/types';
import { changed, LIVE, stateOf, TOMBSTONE } from '../records/versions';
import type { AppWindow } from '../workspace/appWindow';
import { summaryOf } from './entries';
import { bornIn, checkedTitle } from './rules';
import { MAX_PAYLOAD_LENGTH, type AttachmentInfo, type Draft, type Item, type ItemsApi } from './types';

/** Each finishes only what was begun before the app locked, and reads nothing. */
export const ITEM_METHODS_OPEN_WHILE_LOCKED: (keyof ItemsApi)[] = ['newId', 'create', 'save', 'close'];

interface Checked {
  payload: unknown;
  content: PlainContent;
  description: Description;
}

function versionOf({ contentStamp }: RecordMeta): string {
  return contentStamp.join(':');
}

export function infoOf({ id, extension, size, sha256 }: StoredAttachment): AttachmentInfo {
  return { id, extension, size, sha256 };
}

function attachmentsOf({ attachments }: PlainContent): Record<string, AttachmentInfo> {
  return Object.fromEntries(attachments.map((each) => [each.id, infoOf(each)]));
}

function definitionFor(kind: string): KindDefinition<unknown, unknown> {
  const definition = definitionOf(kind);
  if (!definition) throw new AppError('core.invalidItem');
  return definition;
}

export function createItemsApi(window: AppWindow): ItemsApi {
  const { access, holds, device } = window;
  const { records, blobs, ports } = device;
  /** Items that this window has open. It may finish writing them after it has lost the right to read. */
  const writable = new Set<string>();

  function check(id: string, kind: string, draft: Draft, row?: RecordRow): Checked {
    const definition = definitionFor(kind);
    const parsed = definition.schema.safeParse(draft.payload);
    if (!parsed.success) throw new AppError('core.invalidItem');
    const text = JSON.stringify(parsed.data);
    if (text.length > MAX_PAYLOAD_LENGTH) throw new AppError('core.tooLarge');
    const named = [...new Set(definition.attachmentIds(parsed.data))];
    const readable = named.length > 0 && row && stateOf(row) !== TOMBSTONE && access.canOpen(row);
    const stored = new Map(readable ? access.attachments(row).map((each) => [each.id, each]) : []);
    const attachments = named.map((attachmentId) => {
      const attachment = stored.get(attachmentId) ?? holds.find(id, attachmentId)?.attachment;
      if (!attachment) throw new AppError('core.missingMedia');
      return attachment;
    });
    return {
      payload: parsed.data,
      content: { form: 'plain', title: checkedTitle(draft.title), payload: text, attachments },
      description: describe(kind, parsed.data),
    };
  }

  function store(meta: RecordMeta, { content, description }: Checked, vaultId?: string | null): void {
    records.put({ ...meta, content }, { description, vaultId });
    for (const { id } of content.attachments) {
      if (holds.find(meta.id, id)?.staged) ports.database.run('DELETE FROM uploads WHERE id = ?', [id]);
    }
  }

  function hold(itemId: string, { attachments }: PlainContent): void {
    for (const attachment of attachments) {
      if (writable.has(itemId))
        holds.add({ itemId, attachment, staged: false, release: blobs.pin(attachment.blob) });
      else holds.drop(holds.find(itemId, attachment.id));
    }
  }

  function itemOf<K extends Kind>(row: RecordRow, content: PlainContent, payload: unknown): Item<K> {
    const { preview: _preview, ...entry } = summaryOf(row, window);
    const attachments = attachmentsOf(content);
    return {
      ...entry,
      title: content.title,
      payload,
      attachments,
      version: versionOf(metaOf(row)),
    } as Item<K>;
  }

  /** Keeps what a save is about to replace unseen. */
  function keepAsConflict(row: RecordRow, saved: PlainContent): string | null {
    const content = records.content(row);
    if (
      !content ||
      (content.form === 'plain' && content.payload === saved.payload && content.title === saved.title)
    ) {
      return null;
    }
    const { kind, area, parentId, locked } = metaOf(row);
    const meta = bornIn(records, { id: randomId(ports.crypto), kind, area, parentId, locked });
    records.put({ ...meta, copyOf: row.id, updatedAt: row.updated_at, content }, { vaultId: row.vault_id });
    return meta.id;
  }

  return {
    async newId() {
      window.requireUnlockedOrBatch();
      const id = randomId(ports.crypto);
      writable.add(id);
      return id;
    },
    async create({ id: issuedId, kind, folderId, locked, lockedLike, ...draft }) {
      const id = issuedId ?? randomId(ports.crypto);
      if (!ID_PATTERN.test(id) || records.row(id)) throw new AppError('core.invalidItem');
      const checked = check(id, kind, draft as Draft);
      if (!writable.has(id) && checked.content.attachments.length === 0) window.requireUnlockedOrBatch();
      const model = records.row(lockedLike);
      const ownLock = (locked || Boolean(model?.protected)) && !records.row(folderId)?.protected;
      if (ownLock && !device.vaults.choose()) throw new AppError('lock.noPassword');
      const meta = bornIn(records, {
        id,
        kind,
        area: definitionFor(kind).area,
        parentId: folderId,
        locked: ownLock,
      });
      records.write(() => store(meta, checked, model?.vault_id));
      // An editor's id outlives a re-lock or a reload, which the window's note of it does not.
      if (issuedId) writable.add(id);
      hold(id, checked.content);
      return itemOf(records.row(id) as RecordRow, checked.content, checked.payload);
    },
    async get(id, kind) {
      const row = access.open(id);
      if (row.kind !== kind) throw new AppError('core.gone');
      const content = access.content(row);
      const payload = parsePayload(kind, content.payload);
      if (payload === undefined) throw new AppError('core.damagedItem');
      writable.add(id);
      hold(id, content);
      return itemOf(row, content, payload);
    },
    async save(id, baseVersion, draft) {
      if (!writable.has(id)) {
        window.requireUnlocked();
        access.open(id);
      }
      const row = records.row(id);
      if (!row) throw new AppError('core.gone');
      const checked = check(id, row.kind, draft as Draft, row);
      const before = metaOf(row);
      const meta = { ...changed(before, records.deviceId, 'contentStamp'), trash: LIVE, deletedAt: null };
      const conflictId = records.write(() => {
        const copyId = versionOf(before) === baseVersion ? null : keepAsConflict(row, checked.content);
        store({ ...meta, updatedAt: records.now() }, checked);
        return copyId;
      });
      hold(id, checked.content);
      return { version: versionOf(meta), conflictId, attachments: attachmentsOf(checked.content) };
    },
    async close(id) {
      writable.delete(id);
      holds.dropWhere(({ itemId }) => itemId === id);
      await blobs.collect();
    },
    async ofKind(kind) {
      const sql = 'SELECT * FROM records WHERE kind = ? AND trash % 3 = 0 ORDER BY updated_at DESC';
      return ports.database
        .all<RecordRow>(sql, [kind])
        .filter((row) => access.canOpen(row))
        .flatMap((row) => {
          const content = access.content(row);
          const payload = parsePayload(kind, content.payload);
          return payload === undefined ? [] : [itemOf(row, content, payload)];
        });
    },
  };
}
