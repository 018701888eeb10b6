import { blend, wcagContrast } from 'culori';
import { describe, expect, test } from 'vitest';
import { mix } from './color';
import { EXPORT_CANVAS } from './inks';
import { THEME_IDS, THEMES } from './themes';
import type { Theme } from './types';
import { themeVariables } from './variables';

type Named = Record<string, string>;
type Row = [what: string, least: number, inks: Named, surfaces: Named];

const [BODY, TEXT, GRAPHIC] = [7, 4.5, 3];

const pick = <Source extends object>(source: Source, ...names: (keyof Source & string)[]) =>
  Object.fromEntries(names.map((name) => [name, source[name]])) as Named;

const under = (wash: string, surfaces: Named) =>
  Object.fromEntries(
    Object.entries(surfaces).map(([name, surface]) => [
      `${wash} on ${name}`,
      blend([surface, wash]) as never,
    ]),
  ) as Named;

function table({ colors, content, areas, ground }: Theme, leastForText: number): Row[] {
  const { note, waveform, meter, steps, canvas, board, table: grid, chart, viewer } = content;
  const glows = Object.fromEntries(
    (ground.glows ?? []).map(({ y, color, opacity }, index) => [
      `glow ${index}`,
      mix(y < 0.5 ? colors.ground : colors.groundEnd, color, opacity),
    ]),
  );
  const plain = pick(colors, 'ground', 'groundEnd', 'card', 'raised', 'sheet', 'navigation', 'selected');
  const tiles = Object.fromEntries(Object.entries(areas).map(([area, { surface }]) => [area, surface]));
  const surfaces = { ...plain, ...tiles, ...glows };
  const pages = {
    page: note.page,
    embed: note.embed,
    cell: grid.cell,
    header: grid.header,
    board: board.ground,
  };
  const papers = pick(colors, 'card', 'raised');
  const washed = { ...under(colors.hovered, plain), ...under(colors.pressed, papers) };

  return [
    ['body text', BODY, pick(colors, 'text'), { ...surfaces, ...pages, ...washed, match: colors.match }],
    [
      'selected text',
      leastForText,
      pick(colors, 'text'),
      under(colors.textSelection, { ...papers, ...pages }),
    ],
    [
      'other text',
      leastForText,
      pick(colors, 'textSoft', 'accent', 'danger', 'success'),
      { ...surfaces, ...pages },
    ],
    ['text in states', leastForText, pick(colors, 'textSoft', 'accent'), { ...washed, match: colors.match }],
    ['text on the accent', leastForText, pick(colors, 'onAccent'), pick(colors, 'accent')],
    ['text on danger', leastForText, pick(colors, 'onDanger'), pick(colors, 'danger')],
    ['outlines, focus and caret', GRAPHIC, pick(colors, 'outline', 'focus', 'caret'), surfaces],
    ...Object.entries(areas).map(([area, { tint, surface }]): Row => [
      `${area} tint`,
      leastForText,
      { tint },
      { ...plain, surface },
    ]),
    ['note text', leastForText, pick(note, 'heading', 'done'), pick(note, 'page', 'embed')],
    ['checkbox', GRAPHIC, pick(note, 'checkbox'), pick(note, 'page', 'tick')],
    [
      'waveform',
      GRAPHIC,
      pick(waveform, 'played', 'unplayed', 'playhead', 'trimHandle'),
      { ...plain, ...tiles, embed: note.embed },
    ],
    ['meter', GRAPHIC, pick(meter, 'level', 'peak'), pick(meter, 'track')],
    ['steps', GRAPHIC, pick(steps, 'on'), pick(steps, 'off', 'offBeat', 'onMark')],
    ['playhead', GRAPHIC, pick(steps, 'playhead'), pick(steps, 'off', 'offBeat')],
    ['inks', GRAPHIC, canvas.inks, { paper: canvas.paper, page: note.page, board: board.ground }],
    ['board handles', GRAPHIC, pick(board, 'handle'), pick(board, 'ground')],
    ['table errors', leastForText, pick(grid, 'error'), pick(grid, 'cell')],
    ['table cursor', GRAPHIC, pick(grid, 'cursor'), pick(grid, 'cell', 'header')],
    ['chart', GRAPHIC, pick(chart, 'line', 'point'), under(chart.fill, papers)],
    ['viewer', BODY, pick(viewer, 'text'), pick(viewer, 'ground')],
  ];
}

function shortfalls([, least, inks, surfaces]: Row) {
  return Object.entries(inks).flatMap(([inkName, ink]) =>
    Object.entries(surfaces).flatMap(([surfaceName, surface]) => {
      const ratio = wcagContrast(ink, surface);
      return ratio < least ? [`${inkName} on ${surfaceName} is ${ratio.toFixed(2)}, under ${least}`] : [];
    }),
  );
}

describe.each(THEME_IDS)('%s', (id) => {
  for (const row of table(THEMES[id], id === 'newsprint' ? BODY : TEXT)) {
    test(`${row[0]} reaches ${row[1]}:1`, () => expect(shortfalls(row)).toEqual([]));
  }
});

test('exported inks reach 3:1 on their paper', () => {
  expect(shortfalls(['', GRAPHIC, EXPORT_CANVAS.inks, { paper: EXPORT_CANVAS.paper }])).toEqual([]);
});

test('Tailwind has a class for every variable, and none without one', async () => {
  const { theme } = (await import('../../tailwind.config.js')).default;
  const used = JSON.stringify(theme).match(/--[a-z-]+/g);
  expect(used?.sort()).toEqual(Object.keys(themeVariables(THEMES.light, 'px')).sort());
});
