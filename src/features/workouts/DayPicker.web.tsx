import { useState } from 'react';
import { useTextStyle } from '@/components/ui';
import { daySchema } from '@/core/workouts/days';
import { useThemeTokens } from '@/theme';
import type * as Phone from './DayPicker';

export const DayPicker: typeof Phone.DayPicker = ({ label, value, onChange }) => {
  const { colors, scheme, borderWidth } = useThemeTokens();
  const { fontFamily, fontSize } = useTextStyle('body');
  // A half-typed date is not a day yet; leaving the field shows the stored one again.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      value={typed ?? value}
      max="9999-12-31"
      onChange={({ target }) => {
        setTyped(target.value);
        if (daySchema.safeParse(target.value).success) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      className="min-h-11 rounded-control border-solid border-outline bg-card px-3"
      style={{ fontFamily, fontSize, borderWidth, color: colors.text, colorScheme: scheme }}
    />
  );
};
