import { useMemo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { cubicBezier, type CSSAnimationProperties } from 'react-native-reanimated';
import { useLook } from '@/theme/look';

/** Brings its children in as the theme moves: a rise, a bounce, a sweep, a fade, or not at all. */
export function Entrance({ style, ...view }: Omit<ViewProps, 'className'>): ReactNode {
  const { theme, isRtl } = useLook();
  const animation = useMemo((): CSSAnimationProperties | undefined => {
    const { longMs, easing, entrance } = theme.motion;
    if (longMs === 0) return undefined;
    const { x = 0, y = 0, scale = 1, turn = 0 } = entrance;
    const transform = [
      { translateX: isRtl ? -x : x },
      { translateY: y },
      { scale },
      { rotate: `${turn}deg` },
    ];
    return {
      animationName: { from: { opacity: 0, transform } },
      animationDuration: longMs,
      animationTimingFunction: cubicBezier(...easing),
    };
  }, [theme.motion, isRtl]);
  return <Animated.View {...view} style={[style, animation]} />;
}
