import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme';
import { webProps } from './webProps';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  /** Announced as checked, selected, current or pressed, whichever suits the role. It draws nothing. */
  selected?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

function selectionProps(role: Role, selected: boolean | undefined): object {
  if (selected === undefined) return {};
  if (role === 'radio' || role === 'checkbox' || role === 'switch') return { 'aria-checked': selected };
  if (Platform.OS !== 'web' || (role !== 'button' && role !== 'link')) return { 'aria-selected': selected };
  return webProps(
    role === 'link' ? { 'aria-current': selected ? 'page' : undefined } : { 'aria-pressed': selected },
  );
}

/** Anything that can be pressed: named, with hover, press and focus states. */
export function Touchable({
  label,
  role = 'button',
  selected,
  className = '',
  style,
  ...rest
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);
  // An image, so that it lies over whatever colour the control has.
  const wash =
    Platform.OS === 'web' &&
    hovered &&
    !rest.disabled &&
    ({ backgroundImage: `linear-gradient(${colors.hovered}, ${colors.hovered})` } as ViewStyle);

  return (
    <Pressable
      role={role}
      aria-label={label}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      className={`select-none active:opacity-70 ${className}`}
      style={[style, wash]}
      {...selectionProps(role, selected)}
      {...webProps({
        // The browser presses only buttons with Space, and only real links with Enter.
        onKeyDown(event) {
          if (role === 'button' || event.target !== event.currentTarget) return;
          if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
          event.preventDefault();
          event.currentTarget.click();
        },
      })}
      {...rest}
    />
  );
}
