import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppHidden } from '@/device/systemScreens';
import { useThemeTokens } from '@/theme';
import { useIsWide } from '../layout/useIsWide';
import { Button } from '../primitives/Button';
import { Label } from '../themed';
import { useFeedback } from './store';

const SHOWN_MS = 7000;
/** Clears the bottom bar and the create button. */
const PHONE_LIFT = 144;

const dismiss = (): void => useFeedback.setState({ toast: null });

export function Toast({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const toast = useFeedback((state) => state.toast);
  const { colors, radii, borderWidth, shadows } = useThemeTokens();
  const hidden = useIsAppHidden();
  const insets = useSafeAreaInsets();
  const lift = useIsWide() ? 16 : PHONE_LIFT;

  // Paper's own timer would not start again for a message that replaces another.
  useEffect(() => {
    if (!toast) return;
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || hidden) return null;
  const { message, action } = toast;
  return (
    <Snackbar
      visible
      role="status"
      duration={Infinity}
      onDismiss={dismiss}
      pointerEvents="box-none"
      wrapperStyle={[
        { alignItems: 'center', paddingHorizontal: 10 },
        // A phone's keyboard would cover it.
        edge === 'top' || Keyboard.isVisible() ? { top: insets.top } : { bottom: lift },
      ]}
      style={{
        width: '100%',
        maxWidth: 440,
        backgroundColor: colors.sheet,
        borderColor: colors.outline,
        borderWidth,
        boxShadow: shadows.floating,
        borderRadius: radii.control,
      }}
      contentStyle={{ marginVertical: 4 }}
    >
      <View className="min-h-11 flex-row items-center gap-2">
        <Label variant="body" className="flex-1 py-2">
          {message}
        </Label>
        {action && (
          <Button
            variant="quiet"
            className="-me-3"
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Snackbar>
  );
}
