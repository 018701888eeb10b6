import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeTokens } from '@/theme';
import { useIsWide } from '../layout/useIsWide';
import { Sheetlet } from '../themed';
import { Dialog, type PanelProps } from './Dialog';
import { Layer } from './Layer';
import { PanelTitle } from './PanelTitle';

// The library's own handle and background announce themselves as sliders, in English.
function Grip(): ReactNode {
  return (
    <View className="h-6 items-center justify-end pb-1.5">
      <View className="h-1 w-10 rounded-chip bg-outline" />
    </View>
  );
}

/** It runs on below the window, so that only its upper corners show. */
function Paper({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Sheetlet floating pointerEvents="none" style={[style, { marginBottom: -40 }]} />;
}

function RisingSheet({ title, onClose, children }: PanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { motion } = useThemeTokens();

  function draggedDown(): void {
    onClose();
    // Its owner may keep it open, to ask about unsaved work.
    sheet.current?.expand();
  }

  return (
    <Layer label={title} onClose={onClose}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Its clipping container would be scrolled out of place by a field that takes the focus on the way up.
        detached
        enableOverDrag={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animateOnMount={motion.shortMs > 0}
        animationConfigs={{ duration: motion.shortMs }}
        topInset={insets.top + 24}
        handleComponent={Grip}
        backgroundComponent={Paper}
        onClose={draggedDown}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-6" style={{ paddingBottom: insets.bottom + 24 }}>
            <PanelTitle title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Layer>
  );
}

/** Rises from the bottom on a phone, and is centred on a wide window. */
export function Sheet(props: PanelProps): ReactNode {
  const isWide = useIsWide();
  if (!props.open) return null;
  return isWide ? <Dialog {...props} /> : <RisingSheet {...props} />;
}
