import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The part of the window beside a bar. A `SafeAreaView` in it leaves no room for an edge that the bar covers,
 * while the hook still gives the window's insets, for the sheets that open from it.
 */
export function SafeRegion({ children }: { children: ReactNode }): ReactNode {
  const windowInsets = useSafeAreaInsets();
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={windowInsets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
