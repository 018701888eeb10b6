import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dayOf, daySchema, noonOf } from './days';
import { sessionSchema, totalsOf } from './session';
import { trendOf } from './trend';
import { fromKilograms, MAX_WEIGHT_KG, maxWeight, toKilograms, unitOfRegion } from './units';

afterEach(() => void vi.unstubAllEnvs());

test('totals run over every set of every exercise', () => {
  const squat = { name: 'Squat', sets: Array(3).fill({ reps: 10, weightKg: 50 }) };
  const dips = { name: 'Dips', sets: [{ reps: 8, weightKg: 0 }] };
  expect(totalsOf([squat, dips])).toEqual({ sets: 4, reps: 38, volumeKg: 1500 });
});

test.each([
  [1, 0, true],
  [999, 999.9, true],
  [0, 50, false],
  [1000, 50, false],
  [2.5, 50, false],
  [10, -1, false],
  [10, 1000, false],
])('%d reps at %d kg: valid is %s', (reps, weightKg, valid) => {
  const session = { date: '2026-01-05', exercises: [{ name: '', sets: [{ reps, weightKg }] }] };
  expect(sessionSchema.safeParse(session).success).toBe(valid);
});

test('any weight in pounds reads back as it was typed, and fits the limit', () => {
  expect(maxWeight('lb')).toBe(2204.4);
  expect(maxWeight('kg')).toBe(999.9);
  const property = fc.property(fc.integer({ min: 0, max: 220440 }), (hundredths) => {
    const stored = toKilograms(hundredths / 100, 'lb');
    expect(stored).toBeLessThanOrEqual(MAX_WEIGHT_KG);
    expect(fromKilograms(stored, 'lb')).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 8, numRuns: 1000, examples: [[13500], [220440]] });
});

test('the unit follows the region', () => {
  expect(['US', 'GB', 'DE', null].map(unitOfRegion)).toEqual(['lb', 'kg', 'kg', 'kg']);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a day stays itself in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(new Date().getTimezoneOffset()).not.toBe(0);
    for (const day of ['2026-01-01', '2026-09-06', '2028-02-29']) expect(dayOf(noonOf(day))).toBe(day);
    expect(dayOf(new Date(2026, 0, 1, 0, 5))).toBe('2026-01-01');
    expect(dayOf(new Date(2026, 0, 1, 23, 55))).toBe('2026-01-01');
  },
);

test('a day must exist', () => {
  expect(daySchema.safeParse('2026-02-30').success).toBe(false);
});

test('the trend places readings by date, and a lone one in the middle', () => {
  const readings = [
    { date: '2026-01-01', weight: 72 },
    { date: '2026-01-02', weight: 71 },
    { date: '2026-01-05', weight: 70 },
  ];
  const points = [
    { x: 0, y: 0.75 },
    { x: 0.25, y: 0.5 },
    { x: 1, y: 0.25 },
  ];
  expect(trendOf(readings)).toEqual({ low: 69, high: 73, points });
  expect(trendOf(readings.slice(0, 1)).points).toEqual([{ x: 0.5, y: 0.5 }]);
});
