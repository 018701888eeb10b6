import { Trash2 } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Glyph } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { tap } from '@/device/haptics';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { trashEntries } from './entryCommands';

const TRASH_DISTANCE = 120;
const SLOP = 16;

/** A finger's swipe towards the start of the line. The card always returns; the list removes it once it is in the trash. */
export function SwipeToTrash({
  entry,
  enabled,
  children,
}: {
  entry: Entry;
  enabled: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors, motion } = useThemeTokens();
  const direction = useFormat().isRtl ? 1 : -1;
  const distance = useSharedValue(0);
  const duration = motion.shortMs;

  function trash(): void {
    tap();
    void trashEntries([entry]);
  }

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(direction * SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX, pointerType }) => {
      if (pointerType !== PointerType.MOUSE) distance.set(Math.max(0, translationX * direction));
    })
    .onEnd((_event, finished) => {
      if (finished && distance.get() >= TRASH_DISTANCE) scheduleOnRN(trash);
      distance.set(withTiming(0, { duration }));
    });
  const card = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() * direction }] }));
  const behind = useAnimatedStyle(() => ({
    opacity: distance.get() >= TRASH_DISTANCE ? 1 : distance.get() / TRASH_DISTANCE / 2,
  }));

  return (
    <View>
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, behind]}>
        <View className="m-1 flex-1 items-end justify-center rounded-card bg-danger pe-8">
          <Glyph icon={Trash2} size={24} color={colors.onDanger} />
        </View>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y" enableContextMenu>
        <Animated.View style={card}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
