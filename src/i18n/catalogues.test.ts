import fs from 'node:fs';
import { openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { TYPEFACE_IDS, TYPEFACES } from '@/theme/typefaces/catalogue';
import { en } from './en';
import { LANGUAGE_CODES, LANGUAGES, type Language } from './languages';

// No title below contains a language code, so that `vitest run src/i18n/catalogues -t de` checks one language.

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([name, value]) =>
      typeof value === 'object'
        ? Object.entries(flatten(value, `${prefix}${name}.`))
        : [[prefix + name, value]],
    ),
  );
}

const english = flatten(en);

async function catalogue(code: Language) {
  const file = await LANGUAGES[code].load?.();
  return file ? flatten(file.default) : english;
}

function expectedKeys(code: Language) {
  const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
  const keys = Object.keys(english).flatMap((key) =>
    key.endsWith('_other')
      ? forms.map((form) => key.replace(PLURAL, `_${form}`))
      : /_one$/.test(key)
        ? []
        : [key],
  );
  return new Set(keys);
}

const slots = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

/** A form that stands for one number only may spell it out. Russian's `one` also stands for 21, so it may not. */
function mayOmitCount(code: Language, key: string) {
  const rules = new Intl.PluralRules(code);
  const numbers = Array.from({ length: 200 }, (_, number) => number);
  return numbers.filter((number) => key.endsWith(`_${rules.select(number)}`)).length === 1;
}

function openFont(name: string) {
  const folder = `node_modules/@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}/700Bold`;
  return openSync(`${folder}/${fs.readdirSync(folder).find((file) => file.endsWith('.ttf'))}`);
}

describe.each(LANGUAGE_CODES)('%s', (code) => {
  test('keys', async () => {
    const strings = await catalogue(code);
    const expected = expectedKeys(code);
    expect({
      missing: [...expected].filter((key) => !strings[key]?.trim()),
      unknown: Object.keys(strings).filter((key) => !expected.has(key)),
    }).toEqual({ missing: [], unknown: [] });
  });

  test('slots', async () => {
    const changed = Object.entries(await catalogue(code)).flatMap(([key, text]) => {
      const source = english[key.replace(PLURAL, '_other')] ?? english[key] ?? text;
      const required = (slot: string) => !(slot.startsWith('{{count') && mayOmitCount(code, key));
      const [wanted, found] = [source, text].map((each) => slots(each).filter(required).join(' '));
      return wanted === found ? [] : [`${key} has "${found}" where English has "${wanted}"`];
    });
    expect(changed).toEqual([]);
  });

  test('glyphs', async () => {
    const { name, script } = LANGUAGES[code];
    const letters = new Set([name, ...Object.values(await catalogue(code))].join('').match(/\p{L}/gu));
    const gaps = TYPEFACE_IDS.filter((id) => TYPEFACES[id].scripts.includes(script)).flatMap((id) => {
      const font = openFont(TYPEFACES[id].name);
      const lacking = [...letters].filter((letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0)));
      return lacking.length > 0 ? [`${id} lacks ${lacking.join('')}`] : [];
    });
    expect(gaps).toEqual([]);
  });
});
