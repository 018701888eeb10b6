import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '@/i18n/useFormat';

import { Touchable } from '../primitives/Touchable';
import { arrowKeyProps } from '../primitives/webProps';
import { Entrance, Glyph, Label, Sheetlet } from '../themed';
import type { MenuEntry } from '../types';
import { Layer } from './Layer';

/** What a menu hangs from, in the window's coordinates. */
export interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

const WIDTH = 240;
const ROW_HEIGHT = 44;
const MARGIN = 8;

interface MenuListProps {
  label: string;
  entries: MenuEntry[];
  onClose(): void;
}

function MenuList({ label, entries, onClose }: MenuListProps): ReactNode {
  function choose(entry: MenuEntry): void {
    onClose();
    // Once the focus is back on the opener, so that a dialog which this opens returns it there too.
    setTimeout(() => entry.onPress());
  }

  return (
    <View role="menu" aria-label={label} {...arrowKeyProps('menuitem')}>
      {entries.map((entry) => (
        <Touchable
          key={entry.label}
          role="menuitem"
          label={entry.label}
          onPress={() => choose(entry)}
          className="min-h-11 flex-row items-center gap-3 rounded-control px-3 py-1.5"
        >
          <Glyph icon={entry.icon} size={20} tone={entry.danger ? 'danger' : 'soft'} />
          <Label variant="body" tone={entry.danger ? 'danger' : 'text'} className="flex-1">
            {entry.label}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

/** Opens under its anchor, or above it where there is more room. */
export function Menu({ anchor, ...list }: MenuListProps & { anchor: Anchor }): ReactNode {
  const { isRtl } = useFormat();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const fromEnd = isRtl ? anchor.x : window.width - anchor.x - anchor.width;
  const fromEdge = Math.max(MARGIN, Math.min(fromEnd, window.width - WIDTH - MARGIN));
  const top = anchor.y + anchor.height;
  const below = window.height - insets.bottom - top - MARGIN;
  const above = anchor.y - insets.top - MARGIN;
  const opensDown = below >= Math.min(above, list.entries.length * ROW_HEIGHT + 2 * MARGIN);

  return (
    <Layer label={list.label} dim={false} onClose={list.onClose}>
      <View
        pointerEvents="box-none"
        className={`flex-row justify-end ${opensDown ? 'items-start' : 'items-end'}`}
        style={opensDown ? { marginTop: top, height: below } : { marginTop: anchor.y - above, height: above }}
      >
        <Entrance style={{ width: WIDTH, maxHeight: '100%' }}>
          <Sheetlet floating className="shrink">
            <ScrollView contentContainerClassName="p-2">
              <MenuList {...list} />
            </ScrollView>
          </Sheetlet>
        </Entrance>
        <View style={{ width: fromEdge }} />
      </View>
    </Layer>
  );
}
