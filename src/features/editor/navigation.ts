import { router } from 'expo-router';
import { reportError } from '@/components/ui/feedback';
import type { Kind } from '@/core/kinds';
import { workspace } from '@/device/connection';

export function openItem({ id, kind }: { id: string; kind: Kind }): void {
  router.push(`/item/${kind}/${id}`);
}

/** Nothing is stored until the editor changes something. */
export function openNewItem(kind: Kind, folderId: string | null): void {
  workspace.items
    .newId()
    .then((id) => router.push(`/item/${kind}/${id}?in=${folderId ?? 'root'}`), reportError);
}
