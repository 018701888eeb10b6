import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import type { Kind, PayloadOf, PreviewOf } from '@/core/kinds';
import type { ItemSummary } from '@/core/library/types';
import type { ItemEditor } from '../editor/types';

export interface CreateAction {
  label: string;
  icon: LucideIcon;
  run(): void;
}

export interface KindUi<K extends Kind> {
  /** The card's body under its title; in a grid, the whole tile. */
  Preview: ComponentType<{ item: ItemSummary<K>; preview: PreviewOf<K> }>;
  /** A kind without one is edited in its area's `ListFrame`. */
  Editor?: ComponentType<{ editor: ItemEditor<K> }>;
  /** What a new item starts from, for kinds that start in their editor. */
  blank?(): PayloadOf<K>;
}

/** All that Home, Library, Trash and search know about an area. */
export interface AreaUi {
  layout: 'list' | 'grid';
  /** The first is the create button's; any others are smaller buttons beside it. */
  useCreateActions(folderId: string | null): CreateAction[];
  kinds: { [K in Kind]?: KindUi<K> };
  /** Wraps the Library's list, to add tabs or a drop target. */
  ListFrame?: ComponentType<{ folderId: string | null; children: ReactNode }>;
}
