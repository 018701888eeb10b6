import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Calendar } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Pill } from '@/components/ui';
import { dayOf, noonOf } from '@/core/workouts/days';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

export interface DayProps {
  value: string;
  /** iOS would open its calendar underneath a dialog, so there it shows wheels in place. */
  inDialog?: boolean;
  onChange(day: string): void;
}

/** The system's own calendar. */
export function DayPicker({ label, value, inDialog, onChange }: DayProps & { label: string }): ReactNode {
  const { colors, scheme } = useThemeTokens();
  const format = useFormat();
  const picker = {
    value: noonOf(value),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display={inDialog ? 'spinner' : 'compact'}
        accessibilityLabel={label}
        locale={format.locale}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    );
  }
  const text = format.date(picker.value.getTime());
  return (
    <Pill
      icon={Calendar}
      label={`${label}, ${text}`}
      text={text}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
