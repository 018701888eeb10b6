export type WeightUnit = 'kg' | 'lb';

export const MAX_WEIGHT_KG = 999.9;
export const WEIGHT_DECIMALS = 2;

const KILOGRAMS_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const POUND_REGIONS = ['US', 'LR', 'MM'];

export function unitOfRegion(region: string | null | undefined): WeightUnit {
  return POUND_REGIONS.includes(region ?? '') ? 'lb' : 'kg';
}

/** Not rounded, so that what was typed in pounds reads back the same. */
export function toKilograms(weight: number, unit: WeightUnit): number {
  return weight * KILOGRAMS_PER[unit];
}

export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return Number((weightKg / KILOGRAMS_PER[unit]).toFixed(WEIGHT_DECIMALS));
}

/** The most that can be typed: 999.9 kg, or 2,204.4 lb. */
export function maxWeight(unit: WeightUnit): number {
  return Math.floor(fromKilograms(MAX_WEIGHT_KG, unit) * 10) / 10;
}
