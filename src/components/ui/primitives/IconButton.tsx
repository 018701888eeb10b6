import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { Glyph } from '../themed';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** For an icon that points the way of reading. */
  mirrored?: boolean;
  tone?: ComponentProps<typeof Glyph>['tone'];
  onPress(): void;
}

export function IconButton({
  icon,
  mirrored,
  tone = 'text',
  className = '',
  onPress,
  ...rest
}: IconButtonProps): ReactNode {
  const state = `${rest.selected ? 'border border-accent bg-selected' : ''} ${rest.disabled ? 'opacity-40' : ''}`;
  return (
    <Touchable
      {...rest}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control ${state} ${className}`}
    >
      <Glyph icon={icon} size={22} tone={rest.selected ? 'accent' : tone} mirrored={mirrored} />
    </Touchable>
  );
}
