import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { noonOf } from '@/core/workouts/days';
import { fromKilograms, unitOfRegion, WEIGHT_DECIMALS, type WeightUnit } from '@/core/workouts/units';
import { useFormat } from '@/i18n/useFormat';

interface Measures {
  unit: WeightUnit;
  /** "Weight (kg)" */
  weightLabel: string;
  /** In the region's unit, with its symbol. */
  weight(weightKg: number): string;
  /** A weight with its sign. */
  change(weightKg: number): string;
  day(day: string): string;
}

export function useMeasures(): Measures {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = unitOfRegion(useLocales()[0].regionCode);
  const symbol = t(`workouts.${unit}`);
  // Adding zero turns −0 into 0.
  const weight = (weightKg: number): string =>
    `${format.number(fromKilograms(weightKg, unit) + 0, { maximumFractionDigits: WEIGHT_DECIMALS })} ${symbol}`;
  return {
    unit,
    weightLabel: t('workouts.weight', { unit: symbol }),
    weight,
    // Hermes ignores `signDisplay` on iOS. A gain is written as a loss is, for the locale's direction marks.
    change: (weightKg) =>
      fromKilograms(weightKg, unit) > 0 ? weight(-weightKg).replace(/[-−]/, '+') : weight(weightKg),
    day: (day) => format.date(noonOf(day).getTime()),
  };
}
