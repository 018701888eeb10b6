import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/components/ui';
import { BottomBar } from './BottomBar';
import { SafeRegion } from './SafeRegion';
import { SideRail } from './SideRail';

/** Home, Library and Trash. A Slot mounts only the one on show, so a place that is left holds no grant. */
export function BrowseFrame(): ReactNode {
  const isWide = useIsWide();
  return (
    <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
      {isWide && <SideRail />}

      <SafeRegion>
        <Slot />
      </SafeRegion>
      {!isWide && <BottomBar />}
    </View>
  );
}
