import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createFormat } from './format';
import { i18n } from './index';
import { formatLocale, LANGUAGE_CODES, matchLanguage } from './languages';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US@posix' }] }));

test.each([...LANGUAGE_CODES, 'ar-EG', 'de-CH', 'en-IN', 'hi-u-nu-deva'])(
  '%s reads back the numbers that it writes',
  (locale) => {
    const format = createFormat(locale);
    fc.assert(
      fc.property(fc.integer({ min: -99_999_999, max: 99_999_999 }), (tenths) => {
        expect(format.parseNumber(format.number(tenths / 10))).toBe(tenths / 10);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['en', '72,5', 72.5],
  ['de', '72.5', 72.5],
  ['de', '1.500', 1500],
  ['en', '1.500', 1.5],
  ['en', '0,125', 0.125],
  ['ja', '１２', 12],
  ['ja', '１．５', 1.5],
  ['en', '–5', -5],
  ['de-CH', "1'234.5", 1234.5],
  ['fr', '1 234,5', 1234.5],
  ['fr', '72 5', NaN],
  ['en', '5 100 200', NaN],
  ['fr', '1\t200', NaN],
  ['de', '1.12.202', NaN],
  ['en', '', NaN],
  ['en', '1.2.3', NaN],
  ['en', '1e3', NaN],
  ['en', '12 kg', NaN],
])('%s reads "%s" as %d', (locale, text, value) => {
  expect(createFormat(locale).parseNumber(text)).toBe(value);
});

test('durations carry into minutes and hours', () => {
  expect([0, 3000, 59_600, 3_723_000].map(createFormat('en').duration)).toEqual([
    '0:00',
    '0:03',
    '1:00',
    '1:02:03',
  ]);
});

test('sizes take the largest unit that fits, and a few bytes are not shown as none', () => {
  expect([0, 12, 999_600, 4_300_000_000].map(createFormat('en').bytes)).toEqual([
    '0 kB',
    '0.1 kB',
    '1 MB',
    '4.3 GB',
  ]);
});

test("the device's first known language is chosen, and its region kept for formats", () => {
  expect(matchLanguage(['cy-GB', 'pt-PT', 'de'])).toBe('pt-BR');
  expect(matchLanguage(['iw-IL'])).toBe('he');
  expect(matchLanguage(['cy-GB'])).toBe('en');
  expect(formatLocale('en', ['fr-FR', 'en-GB'])).toBe('en-GB');
  expect(formatLocale('de', ['en-GB'])).toBe('de');
});

test("a missing or empty string falls back to English, and numbers take the language's digits", () => {
  i18n.addResourceBundle('fa', 'translation', { common: { save: '', numberRange: '{{min}} تا {{max}}' } });
  const t = i18n.getFixedT('fa');
  expect([t('common.save'), t('common.cancel')]).toEqual(['Save', 'Cancel']);
  expect(t('common.numberRange', { min: 1, max: 999 })).toBe('۱ تا ۹۹۹');
});
