import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, webProps, type Anchor, type MenuEntry } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { useEntryActions } from './useEntryActions';

export type OpenMenu = (entry: Entry, anchor: Anchor) => void;

/** One menu for all the cards of a screen. `adapt` changes what it offers for an entry. */
export function useEntryMenu(adapt?: (standard: MenuEntry[], entry: Entry) => MenuEntry[]): {
  open: OpenMenu;
  entry: Entry | undefined;
  overlays: ReactNode;
} {
  const { t } = useTranslation();
  // The entry outlives its anchor, for the dialog that the menu goes on to open.
  const [target, setTarget] = useState<{ entry: Entry; anchor: Anchor | null } | null>(null);
  const { menu, overlays } = useEntryActions(target ? [target.entry] : []);
  return {
    open: (entry, anchor) => setTarget({ entry, anchor }),
    entry: target?.entry,
    overlays: (
      <>
        {target?.anchor && (
          <Menu
            label={t('common.more')}
            anchor={target.anchor}
            entries={adapt?.(menu, target.entry) ?? menu}
            onClose={() => setTarget({ ...target, anchor: null })}
          />
        )}
        {overlays}
      </>
    ),
  };
}

export const pointAnchor = (x: number, y: number): Anchor => ({ x, y, width: 0, height: 0 });

/** Opens the menu on a right click, or the keyboard's menu key. */
export function contextMenuProps(entry: Entry, open: OpenMenu): object {
  return webProps({
    onContextMenu(event) {
      event.preventDefault();
      // A long touch raises this event too, but is a long press.
      if ((event.nativeEvent as PointerEvent).pointerType !== 'touch')
        open(entry, pointAnchor(event.clientX, event.clientY));
    },
  });
}
