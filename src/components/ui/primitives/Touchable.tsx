import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  View,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useThemeTokens } from '@/theme';
import { webProps } from './webProps';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  /** Announced as checked, selected, current or pressed, whichever suits the role. It draws nothing. */
  selected?: boolean;
  /** It shows more than its label, and marks the part that is its label with `TouchName`. */
  detailed?: boolean;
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

const Identity = createContext<ViewProps | null>(null);

/**
 * A web button's label hides the rest of its text from screen readers. So in a `detailed` Touchable only this
 * part is the control, and its presses bubble up. Its padding reaches a thumb's size without taking room.
 */
export function TouchName({ children }: { children: ReactNode }): ReactNode {
  return (
    <View {...use(Identity)} className="-my-3.5 min-w-11 shrink py-3.5">
      {children}
    </View>
  );
}

/** Anything that can be pressed: named, with hover, press and focus states. */
export function Touchable({
  label,
  role = 'button',
  selected,
  detailed,
  nativeID,
  children,
  className = '',
  style,
  ...rest
}: TouchableProps): ReactNode {
  const { colors } = useThemeTokens();
  const [hovered, setHovered] = useState(false);
  // An image, so that it lies over whatever colour the control has. Over a selection it would cost contrast.
  const wash =
    Platform.OS === 'web' &&
    hovered &&
    !selected &&
    !rest.disabled &&
    ({ backgroundImage: `linear-gradient(${colors.hovered}, ${colors.hovered})` } as ViewStyle);

  const identity = { role, nativeID, 'aria-label': label, ...selectionProps(role, selected) };
  const namedInside = detailed && Platform.OS === 'web';

  return (
    <Pressable
      {...(namedInside ? webProps({ tabIndex: null }) : identity)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      className={`select-none active:opacity-70 ${namedInside ? 'focus-host' : ''} ${className}`}
      style={[style, wash]}
      {...webProps({
        // The browser presses only buttons with Space, and only real links with Enter.
        onKeyDown(event) {
          if (role === 'button' || (event.target as HTMLElement).role !== role) return;
          if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
          event.preventDefault();
          event.currentTarget.click();
        },
      })}
      {...rest}
    >
      <Identity value={namedInside ? { ...identity, tabIndex: 0 } : null}>{children}</Identity>
    </Pressable>
  );
}
