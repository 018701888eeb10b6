import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Calendar } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from '@/components/ui';
import { dayOf, noonOf } from '@/core/workouts/days';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme';

/** The system's own calendar. */
export function DayPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(day: string): void;
}): ReactNode {
  const { colors, scheme } = useTheme();
  const format = useFormat();
  const picker = {
    value: noonOf(value),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        locale={format.locale}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    );
  }
  const text = format.date(picker.value.getTime());
  return (
    <Chip
      icon={Calendar}
      label={`${label}, ${text}`}
      text={text}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
