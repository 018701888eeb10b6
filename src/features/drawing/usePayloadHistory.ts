import type { Kind, PayloadOf } from '@/core/kinds';
import type { ItemEditor } from '../editor/types';
import { useUndo, type Undo } from './useUndo';

/** Content that arrives by sync starts a new history: undoing past it would discard it unseen. */
export function usePayloadHistory<K extends Kind>(editor: ItemEditor<K>): Undo<PayloadOf<K>> {
  return useUndo(editor.payload, (payload) => editor.setPayload(() => payload), editor.generation);
}
