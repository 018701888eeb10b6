import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop } from '../themed';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Puts header and children in a scrolling column of reading width, with gutters and gaps. Otherwise the children fill the rest. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A whole screen on the theme's ground, clear of the system's bars and the keyboard. */
export function Screen({ scroll, children, ...header }: ScreenProps): ReactNode {
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SafeAreaView role="main" style={{ flex: 1 }}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="w-full max-w-3xl grow self-center"
            >
              <ScreenHeader {...header} />
              <View className="grow gap-4 px-[18px] pb-8 pt-1">{children}</View>
            </ScrollView>
          ) : (
            <>
              <ScreenHeader {...header} />
              <View className="flex-1">{children}</View>
            </>
          )}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}
