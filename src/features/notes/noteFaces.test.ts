import { expect, test } from 'vitest';
import { noteFaces } from './noteFaces';

const note = (lines: readonly string[]) => ({
  type: 'doc',
  content: lines.map((text) => ({ type: 'paragraph', content: [{ type: 'text', text }] })),
});

test.each([
  ['latin', ['Harbour song'], 'kalam', 'kalam'],
  ['cjk', ['Harbour song', '港の歌'], 'kalam', 'kalam'],
  ['devanagari', ['Harbour song'], 'kalam', 'kalam'],
  ['arabic', ['Harbour song'], 'kalam', 'rubik'],
  ['cyrillic', [], 'shantellSans', 'shantellSans'],
  ['latin', ['Harbour song', 'Bài hát bến cảng'], 'shantellSans', 'shantellSans'],
  ['latin', ['Песня гавани', 'שיר הנמל'], 'shantellSans', 'rubik'],
] as const)('under Kalam and a %s interface, %j is set in %s and %s', (script, lines, ltr, rtl) => {
  expect(noteFaces(note(lines), { typeface: 'kalam', script })).toEqual({ ltr, rtl });
});
