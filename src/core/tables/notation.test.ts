import { describe, expect, it } from 'vitest';
import { createFormat } from '@/i18n/format';
import { createNotation } from './notation';

const notation = (locale) => createNotation(createFormat(locale));

describe('numbers in the locale', () => {
  it.each([
    ['en-US', '1,234.5', '1234.5'],
    ['en-US', ' 1.50 ', '1.50'],
    ['en-US', '=SUM(1,5)', '=SUM(1,5)'],
    ['en-US', '12345678901234567890', '12345678901234567890'],
    ['en-US', '020 7946 0000', '020 7946 0000'],
    ['en-US', '1,2,3', '1,2,3'],
    ['de-DE', '1,5', '1.5'],
    ['de-DE', '1.500', '1500'],
    ['de-DE', '0,00000001', '0.00000001'],
    ['de-DE', '=SUM(1,5;A1,2) × 1.000', '=SUM(1.5;A1,2) × 1000'],
    ['fr-FR', '1 234,5', '1234.5'],
    ['ar-EG', '١٢٫٥', '12.5'],
    ['ar-EG', '=SUM(A١،٢٫٥)', '=SUM(A1,2.5)'],
    ['ar-EG', '٠٥٠١٢٣', '٠٥٠١٢٣'],
    ['ar-EG', 'صفحة ٢', 'صفحة ٢'],
  ])('%s stores %s as %s', (locale, typed, stored) => {
    expect(notation(locale).toStored(typed)).toBe(stored);
  });

  it.each([
    ['de-DE', '1.500', '1,500'],
    ['de-DE', '=SUM(1,5)*2.5', '=SUM(1;5)*2,5'],
    ['ar-EG', '-12.5', '-١٢٫٥'],
  ])('%s offers %s for editing as %s', (locale, stored, typed) => {
    expect(notation(locale).toTyped(stored)).toBe(typed);
  });

  it.each([
    ['en-US', 0.1 + 0.2, '0.3'],
    ['en-US', 100.1 - 100, '0.1'],
    ['en-US', 1_000_000_000.1 * 3, '3,000,000,000.3'],
    ['en-US', 1e-12, '0.000000000001'],
    ['en-US', -0, '0'],
    ['de-DE', 1234.5, '1.234,5'],
    ['ar-EG', 12.5, '١٢٫٥'],
  ])('%s shows %d as %s', (locale, value, shown) => {
    expect(notation(locale).show(value)).toBe(shown);
  });
});
