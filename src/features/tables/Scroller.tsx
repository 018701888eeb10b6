import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  I18nManager,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useThemeTokens } from '@/theme';
import type { ScrollerProps } from './geometry';

/** A phone's scroll views go one way each, so two are nested, and the side strip follows on the native thread. */
export function Scroller({
  label,
  body,
  corner,
  top,
  side,
  children,
  target,
  onScroll,
}: ScrollerProps): ReactNode {
  const backgroundColor = useThemeTokens().content.table.header;
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [moved] = useState(() => new Animated.Value(0));
  const [viewWidth, setViewWidth] = useState(0);

  // Native offsets count from the left, whichever way the layout runs.
  const flipped = (x: number): number => (I18nManager.isRTL ? Math.max(0, body.width - viewWidth) - x : x);
  const scrollToTarget = useEffectEvent(() => {
    across.current?.scrollTo({ x: flipped(target.x), animated: false });
    down.current?.scrollTo({ y: target.y, animated: false });
  });
  useEffect(() => scrollToTarget(), [target]);

  return (
    <View aria-label={label} className="flex-1 flex-row">
      <View style={{ width: corner.width, paddingTop: corner.height, backgroundColor }}>
        <View className="flex-1 overflow-hidden">
          <Animated.View
            style={{ height: body.height, transform: [{ translateY: Animated.multiply(moved, -1) }] }}
          >
            {side}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={across}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => onScroll({ x: flipped(nativeEvent.contentOffset.x) })}
      >
        <View style={{ width: body.width }}>
          <View style={{ height: corner.height, backgroundColor }}>{top}</View>
          <Animated.ScrollView
            ref={down}
            bounces={false}
            nestedScrollEnabled
            keyboardShouldPersistTaps="always"
            keyboardDismissMode="on-drag"
            scrollEventThrottle={16}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: moved } } }], {
              useNativeDriver: true,
              listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
                onScroll({ y: nativeEvent.contentOffset.y }),
            })}
          >
            {children}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}
