import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsAppHidden } from '@/device/systemScreens';
import { useFormat } from '@/i18n/useFormat';
import { Toast } from '../feedback/Toast';
import { webProps } from '../primitives/webProps';
import { useIsTopLayer } from './layers';

interface LayerProps {
  label: string;
  /** Dims what lies behind. */
  dim?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The web's Modal notes the focused element too late: an `autoFocus` field has taken the focus by then. */
function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

/** iOS presents one Modal at a time, and a password prompt must be able to open over a sheet. */
function WindowOverlay({ aside, children }: { aside: boolean; children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
      <View collapsable={false} pointerEvents={aside ? 'none' : 'auto'} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Covers the window while mounted, and keeps the focus. Escape, Android's back and a press outside close it. */
export function Layer({ label, dim = true, onClose, children }: LayerProps): ReactNode {
  const isTop = useIsTopLayer();
  const { isRtl } = useFormat();
  const aside = useIsAppHidden();
  useFocusReturn();

  const content = (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, { opacity: aside ? 0 : 1 }]}>
      <View
        className="flex-1"
        onAccessibilityEscape={onClose}
        {...(Platform.OS === 'web' && { dir: isRtl ? 'rtl' : 'ltr' })}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          className={`absolute inset-0 cursor-default ${dim ? 'bg-scrim' : ''}`}
          {...webProps({ tabIndex: null })}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View pointerEvents="box-none" className="flex-1 web:overflow-clip">
            {children}
          </View>
        </KeyboardAvoidingView>
        {isTop && <Toast edge="top" />}
      </View>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <WindowOverlay aside={aside}>{content}</WindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!isTop}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
