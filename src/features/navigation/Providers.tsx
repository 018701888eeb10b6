import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from '@/hooks/QueryProvider';
import { AppearanceProvider } from '../settings/AppearanceProvider';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryProvider>
          <AppearanceProvider>{children}</AppearanceProvider>
        </QueryProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
