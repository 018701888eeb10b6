import type { ComponentProps, ReactNode } from 'react';
import { NumberField } from '@/components/ui';
import { fromKilograms, maxWeight, toKilograms, WEIGHT_DECIMALS } from '@/core/workouts/units';
import { useMeasures } from './useMeasures';

/** Typed in the region's unit; `value` and `onChange` are in kilograms. */
export function WeightField({
  value,
  onChange,
  ...field
}: Omit<ComponentProps<typeof NumberField>, 'label' | 'max'>): ReactNode {
  const { unit, weightLabel } = useMeasures();
  return (
    <NumberField
      {...field}
      label={weightLabel}
      max={maxWeight(unit)}
      decimals={WEIGHT_DECIMALS}
      value={value === null ? null : fromKilograms(value, unit)}
      onChange={(weight) => onChange(toKilograms(weight, unit))}
    />
  );
}
