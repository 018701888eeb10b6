import type { KeyboardEvent, MouseEvent } from 'react';
import { Platform } from 'react-native';

interface WebProps {
  onKeyDown?(event: KeyboardEvent<HTMLElement>): void;
  onContextMenu?(event: MouseEvent<HTMLElement>): void;
  onMouseDown?(event: MouseEvent<HTMLElement>): void;
  /** Null takes a Pressable out of focus altogether. */
  tabIndex?: null;
  'aria-colcount'?: number;
  'aria-colindex'?: number;
  'aria-current'?: 'page';
  'aria-describedby'?: string;
  'aria-haspopup'?: 'menu';
  'aria-invalid'?: boolean;
  'aria-level'?: number;
  'aria-pressed'?: boolean;
  'aria-rowcount'?: number;
  'aria-rowindex'?: number;
}

/** Props that react-native-web passes to the DOM, and React Native's types do not know. Spread the result. */
export function webProps(props: WebProps): object {
  return Platform.OS === 'web' ? props : {};
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** Lets the arrow keys walk a group's children of one role. A radio is chosen as it is reached. */
export function arrowKeyProps(role: 'radio' | 'menuitem' | 'tab'): object {
  return webProps({
    onKeyDown(event) {
      const { currentTarget: group, key } = event;
      const step = STEPS[key];
      if (!step) return;
      event.preventDefault();
      const mirrored = /Left|Right/.test(key) && getComputedStyle(group).direction === 'rtl';
      const members = [...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`)];
      const index = members.indexOf(event.target as HTMLElement) + (mirrored ? -step : step);
      const next = members.at(index % members.length);
      next?.focus();
      if (role !== 'menuitem') next?.click();
    },
  });
}
