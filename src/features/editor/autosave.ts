import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand';
import { reportError, toast } from '@/components/ui/feedback';
import { toAppError } from '@/core/errors';
import { createQueue } from '@/core/jobs/queue';
import type { Kind, PayloadOf } from '@/core/kinds';
import type { Entry, Item } from '@/core/library/types';
import { subscribe, workspace } from '@/device/connection';
import { i18n } from '@/i18n';
import { holdClose, onBackground } from '@/device/lifecycle';
import type { ItemEditor } from './types';

const PAUSE_MS = 600;
/** Leaves time for the write itself within the promised 2 s. */
const LONGEST_WAIT_MS = 1400;
const RETRY_MS = 2000;

export interface Autosave {
  store: StoreApi<ItemEditor>;
  /** An editor is showing it, until the returned function is called. */
  show(): () => void;
}

export type Opening =
  { item: Item } | { id: string; kind: Kind; folderId: string | null; blank: PayloadOf<Kind> };

/** Outside React, so that a save outlives its screen, and reopening finds text that could not be saved yet. */
export const openAutosaves = new Map<string, Autosave>();

function placeOf(entry: Entry): Partial<ItemEditor> {
  const { id, folderId, conflict } = entry;
  return { entry, folderId, conflict, stored: true, destination: { itemId: id, folderId } };
}

function contentOf(item: Item): Partial<ItemEditor> {
  const { title, payload, attachments, version: _version, ...entry } = item;
  return { ...placeOf({ ...entry, title, preview: null } as Entry), title, payload, attachments };
}

export function createAutosave(opening: Opening): Autosave {
  const { id, kind, folderId } = 'item' in opening ? opening.item : opening;
  const inTurn = createQueue();
  let version = 'item' in opening ? opening.item.version : null;
  let edits = 0;
  let savedEdits = 0;
  let saving = false;
  let viewers = 0;
  let shownBefore = false;
  let allowClose: (() => void) | null = null;
  let stopListening: (() => void)[] = [];

  // The failure is in `saveError`, and `save` has arranged the retry.
  const flushQuietly = (): void => void flush().catch(() => undefined);
  // An item that was locked or erased elsewhere cannot be read; what is on screen can still be saved.
  const refreshQuietly = (): void => void inTurn(refresh).catch(() => undefined);
  const soon = debounce(flushQuietly, PAUSE_MS, { maxWait: LONGEST_WAIT_MS });
  const retryLater = debounce(flushQuietly, RETRY_MS);

  const store = createStore<ItemEditor>(() => ({
    ...{ id, kind, folderId, title: '', attachments: {}, entry: null, stored: false, conflict: false },
    ...{ generation: 0, saveError: null, destination: { itemId: id, folderId } },
    ...('item' in opening
      ? { ...contentOf(opening.item), payload: opening.item.payload }
      : { payload: opening.blank }),
    setTitle: (title) => edit({ title }),
    setPayload: (change) => edit({ payload: change(store.getState().payload) }),
    flush,
  }));

  function edit(change: Partial<Pick<ItemEditor, 'title' | 'payload'>>): void {
    const { title, payload } = store.getState();
    if (change.title === title || change.payload === payload) return;
    store.setState(change);
    edits += 1;
    allowClose ??= holdClose();
    // A WebView's last keystroke may arrive after its screen has gone.
    if (viewers > 0) soon();
    else flushQuietly();
  }

  function flush(): Promise<void> {
    soon.cancel();
    return inTurn(save);
  }

  async function write(): Promise<void> {
    const { title, payload } = store.getState();
    if (version === null) {
      const item = await workspace.items.create({ id, kind, folderId, title, payload });
      const { title: _title, payload: _payload, ...saved } = contentOf(item);
      version = item.version;
      store.setState(saved);
      return;
    }
    const result = await workspace.items.save(id, version, { title, payload });
    version = result.version;
    store.setState({ attachments: result.attachments });
    if (result.conflictId) toast(i18n.t('editor.keptBoth'));
  }

  async function save(): Promise<void> {
    const editsNow = edits;
    if (editsNow > savedEdits) {
      saving = true;
      try {
        await write();
      } catch (error) {
        if (viewers === 0 && !store.getState().saveError) reportError(error);
        store.setState({ saveError: toAppError(error) });
        retryLater();
        throw error;
      } finally {
        saving = false;
      }
      savedEdits = editsNow;
      if (store.getState().saveError) store.setState({ saveError: null });
    }
    if (edits > savedEdits) return;
    allowClose?.();
    allowClose = null;
    if (viewers === 0) end();
  }

  /** Takes a change from elsewhere, unless that would replace typing: then the next save keeps both. */
  async function refresh(): Promise<void> {
    const item = await workspace.items.get(id, kind);
    if (item.version === version || edits > savedEdits) {
      const { title: _title, payload: _payload, ...place } = contentOf(item);
      store.setState(place);
      return;
    }
    version = item.version;
    store.setState(({ generation }) => ({ ...contentOf(item), generation: generation + 1 }));
  }

  function end(): void {
    if (openAutosaves.get(id) !== autosave) return;
    openAutosaves.delete(id);
    for (const stop of stopListening) stop();
    workspace.items.close(id).catch(reportError);
  }

  function begin(): void {
    openAutosaves.set(id, autosave);
    stopListening = [
      onBackground(flushQuietly),
      subscribe((event) => {
        if (event.type !== 'records' || saving || viewers === 0 || !event.ids.includes(id)) return;
        refreshQuietly();
      }),
    ];
  }

  const autosave: Autosave = {
    store,
    show() {
      if (openAutosaves.get(id) !== autosave) begin();
      // Unseen, it followed no changes, and may have closed the item in the core.
      if (shownBefore) refreshQuietly();
      shownBefore = true;
      viewers += 1;
      return () => {
        viewers -= 1;
        flushQuietly();
      };
    },
  };
  return autosave;
}
