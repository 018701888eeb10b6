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
  weight(weightKg: number, options?: Intl.NumberFormatOptions): string;
  day(day: string): string;
}

export function useMeasures(): Measures {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = unitOfRegion(useLocales()[0].regionCode);
  const symbol = t(`workouts.${unit}`);
  return {
    unit,
    weightLabel: t('workouts.weight', { unit: symbol }),
    weight: (weightKg, options) =>
      `${format.number(fromKilograms(weightKg, unit), { maximumFractionDigits: WEIGHT_DECIMALS, ...options })} ${symbol}`,
    day: (day) => format.date(noonOf(day).getTime()),
  };
}
