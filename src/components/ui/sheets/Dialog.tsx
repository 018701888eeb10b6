import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance, Sheetlet } from '../themed';
import { Layer } from './Layer';
import { PanelTitle } from './PanelTitle';

export interface PanelProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** Mounted only while it is open, in a scrolling column with gaps. */
  children?: ReactNode;
}

interface DialogProps extends PanelProps {
  /** Buttons, the main one last. A dialog without any has a Close button. */
  actions?: ReactNode;
}

export function Dialog({ open, title, onClose, actions, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Layer label={title} onClose={onClose}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-5"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <Entrance style={{ width: '100%', maxWidth: actions ? 448 : 512, maxHeight: '100%' }}>
          <Sheetlet floating className="shrink py-3">
            <View className="px-6 pt-1">
              <PanelTitle title={title} onClose={actions ? undefined : onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-3 px-6 pb-3 pt-2"
            >
              {children}
            </ScrollView>
            {actions && <View className="flex-row flex-wrap justify-end gap-2 px-6 py-2">{actions}</View>}
          </Sheetlet>
        </Entrance>
      </View>
    </Layer>
  );
}
