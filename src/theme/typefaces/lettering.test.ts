import { expect, test } from 'vitest';
import { faceFor, interfaceFaces } from './lettering';
import { scriptOf } from './scripts';

test.each([
  ['kalam', 'Harbour song', 'kalam'],
  ['kalam', 'Песня гавани', 'shantellSans'],
  ['fraunces', 'Bài hát bến cảng', 'lora'],
  ['atkinsonHyperlegible', 'Liman şarkısı', 'geist'],
  ['lora', 'أغنية الميناء', 'rubik'],
  ['courierPrime', 'שיר הנמל', 'rubik'],
  ['geist', '港の歌 take 2', null],
] as const)('under %s, "%s" is set wholly in %s', (typeface, text, face) => {
  expect(faceFor(typeface, scriptOf(text))).toBe(face);
});

test('small print leaves an ornate face, and only an ornate one', () => {
  expect(faceFor('caveat', 'latin', 'small')).toBe('geist');
  expect(faceFor('lora', 'latin', 'small')).toBe('lora');
});

test('only the faces on show are loaded at launch', () => {
  expect(interfaceFaces({ typeface: 'lora', script: 'latin' })).toEqual(['lora']);
  expect(interfaceFaces({ typeface: 'kalam', script: 'arabic' })).toEqual(['kalam', 'rubik']);
});
