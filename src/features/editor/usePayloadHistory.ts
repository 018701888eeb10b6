import type { Kind, PayloadOf } from '@/core/kinds';
import type { ItemEditor } from './types';
import { useHistory, type History } from '@/hooks/useHistory';

/** Content that arrives by sync starts a new history: undoing past it would discard it unseen. */
export function usePayloadHistory<K extends Kind>(editor: ItemEditor<K>): History<PayloadOf<K>> {
  return useHistory(editor.payload, (payload) => editor.setPayload(() => payload), editor.generation);
}
