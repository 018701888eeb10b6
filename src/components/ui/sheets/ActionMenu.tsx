import { Ellipsis, type LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { webProps } from '../primitives/webProps';
import type { MenuEntry } from '../types';
import { Menu, type Anchor } from './Menu';

/** A button, "More" unless named otherwise, and the menu that it opens. */
export function ActionMenu({
  label,
  icon = Ellipsis,
  entries,
}: {
  label?: string;
  icon?: LucideIcon;
  entries: MenuEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const name = label ?? t('common.more');
  if (entries.length === 0) return null;
  return (
    <>
      <IconButton
        ref={button}
        icon={icon}
        label={name}
        onPress={() =>
          button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }))
        }
        {...webProps({ 'aria-haspopup': 'menu' })}
      />
      {anchor && <Menu label={name} anchor={anchor} entries={entries} onClose={() => setAnchor(null)} />}
    </>
  );
}
