import { Circle, CircleCheck, Ellipsis } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Glyph, IconButton, Sheetlet, Touchable, webProps } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { openItem } from '../editor/navigation';
import { cardId } from './useCardKeys';
import { contextMenuProps, type OpenMenu } from './useEntryMenu';
import { useEntryLabel } from './useEntryTitle';
import type { Selection } from './useSelection';

interface EntryCardProps {
  entry: Entry;
  /** Puts the More button beside a tile's title, at the foot. */
  tile?: boolean;
  selection?: Selection;
  onMenu: OpenMenu;
  children: ReactNode;
}

export function EntryCard({ entry, tile, selection, onMenu, children }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const labelOf = useEntryLabel();
  const corner = useRef<View>(null);
  const selected = selection?.active ? selection.has(entry) : undefined;
  const showMenu = (): void =>
    corner.current?.measureInWindow((x, y, width, height) => onMenu(entry, { x, y, width, height }));

  function press(event: GestureResponderEvent): void {
    const { ctrlKey, metaKey } = event.nativeEvent as { ctrlKey?: boolean; metaKey?: boolean };
    if (selection && (selection.active || ctrlKey || metaKey)) selection.toggle(entry);
    // What is in the trash cannot be opened, only restored or erased.
    else if (entry.kind === 'folder' || entry.deletedAt !== null) showMenu();
    else openItem(entry);
  }

  return (
    <View role="article" className="grow">
      <Sheetlet seed={entry.id} selected={selected} className="grow">
        <Touchable
          detailed
          nativeID={cardId(entry)}
          role={selection?.active ? 'checkbox' : 'button'}
          label={labelOf(entry)}
          selected={selected}
          onPress={press}
          onLongPress={selection ? () => selection.toggle(entry) : showMenu}
          className="grow rounded-card"
          {...contextMenuProps(entry, onMenu)}
        >
          {children}
        </Touchable>
        <View
          ref={corner}
          collapsable={false}
          pointerEvents={selection?.active ? 'none' : 'auto'}
          className={`absolute end-0.5 h-11 w-11 items-center justify-center ${tile ? 'bottom-0' : 'top-0.5'}`}
        >
          {selection?.active ? (
            <Glyph icon={selected ? CircleCheck : Circle} size={22} tone={selected ? 'accent' : 'soft'} />
          ) : (
            <IconButton
              icon={Ellipsis}
              tone="soft"
              label={t('common.more')}
              onPress={showMenu}
              {...webProps({ 'aria-haspopup': 'menu' })}
            />
          )}
        </View>
      </Sheetlet>
    </View>
  );
}
