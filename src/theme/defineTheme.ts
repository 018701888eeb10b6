import { AREAS } from '@/core/kinds/areas';
import { legible, mix, translucent } from './color';
import { EXPORT_CANVAS, LUMINOUS_INKS } from './inks';
import type { ContentColors, Theme, SurfaceColors } from './types';

type ChosenColor =
  | 'ground'
  | 'groundEnd'
  | 'card'
  | 'raised'
  | 'text'
  | 'textSoft'
  | 'outline'
  | 'accent'
  | 'onAccent'
  | 'danger'
  | 'success';

/** The colours that a theme chooses. Any of the derived ones may be chosen too. */
type Palette = Pick<SurfaceColors, ChosenColor> & Partial<SurfaceColors>;

interface ThemeRecipe extends Omit<Theme, 'colors' | 'content' | 'areas'> {
  palette: Palette;
  /** Dealt to the areas in turn, as are `areaSurfaces`. A tint is deepened until it reads as text. */
  areaTints: string[];
  areaSurfaces?: string[];
  content?: { [Group in keyof ContentColors]?: Partial<ContentColors[Group]> };
}

const TEXT_CONTRAST = 4.6;
const GRAPHIC_CONTRAST = 3.1;
const BLACK = '#000000';

function deriveColors(palette: Palette, isDark: boolean): SurfaceColors {
  const { card, text, accent, ground, onAccent } = palette;
  return {
    // Shadows do not show in the dark, so what floats there is lighter.
    sheet: isDark ? palette.raised : card,
    navigation: card,
    scrim: isDark ? translucent(BLACK, 0.66) : translucent(text, 0.45),
    hairline: mix(card, text, 0.14),
    onDanger: onAccent,
    hovered: translucent(accent, 0.06),
    pressed: translucent(accent, 0.13),
    selected: mix(card, accent, 0.12),
    disabled: mix(card, text, 0.42),
    focus: accent,
    caret: accent,
    textSelection: translucent(accent, 0.26),
    match: mix(card, '#ffd23c', isDark ? 0.16 : 0.42),
    scrollbar: mix(ground, text, 0.36),
    ...palette,
  };
}

function deriveContent(
  colors: SurfaceColors,
  isDark: boolean,
  { content: chosen = {}, areaSurfaces = [] }: ThemeRecipe,
): ContentColors {
  const { card, raised, ground, groundEnd, text, textSoft, outline, accent, onAccent, danger, hairline } =
    colors;
  const wash = (share: number): string => mix(card, text, share);
  const embed = chosen.note?.embed ?? wash(0.05);
  const board = mix(card, ground, 0.6);
  const paper = chosen.canvas?.paper ?? (isDark ? card : raised);
  const inks = Object.entries({ ...(isDark ? LUMINOUS_INKS : EXPORT_CANVAS.inks), ink: text }).map(
    ([role, ink]) => [role, legible(ink, text, [paper, card, raised, board], GRAPHIC_CONTRAST)],
  );
  return {
    note: {
      page: card,
      heading: text,
      checkbox: accent,
      tick: onAccent,
      done: textSoft,
      embed,
      ...chosen.note,
    },
    waveform: {
      played: accent,
      unplayed: legible(
        wash(0.3),
        text,
        [card, raised, ground, groundEnd, embed, colors.selected, ...areaSurfaces],
        GRAPHIC_CONTRAST,
      ),
      playhead: text,
      trimHandle: accent,
      trimmed: translucent(card, 0.72),
      ...chosen.waveform,
    },
    meter: { track: wash(0.12), level: accent, peak: danger, ...chosen.meter },
    steps: { off: card, offBeat: wash(0.1), on: accent, onMark: onAccent, playhead: text, ...chosen.steps },
    canvas: { paper, inks: Object.fromEntries(inks), ...chosen.canvas },
    board: { ground: board, handle: accent, ...chosen.board },
    table: {
      cell: card,
      header: wash(0.06),
      grid: wash(0.2),
      cursor: accent,
      error: danger,
      ...chosen.table,
    },
    chart: {
      line: accent,
      point: accent,
      grid: mix(hairline, outline, 0.15),
      fill: translucent(accent, 0.14),
      ...chosen.chart,
    },
    viewer: { ground: mix(BLACK, isDark ? groundEnd : text, 0.3), text: '#ffffff', ...chosen.viewer },
  };
}

/** Derives every state, content and area colour from the dozen that a theme chooses. */
export function defineTheme(recipe: ThemeRecipe): Theme {
  const { palette, areaTints, areaSurfaces, ...material } = recipe;
  const isDark = material.scheme === 'dark';
  const colors = deriveColors(palette, isDark);
  const areas = AREAS.map((area, index) => {
    const surface = areaSurfaces?.[index % areaSurfaces.length] ?? colors.card;
    const surfaces = [surface, colors.card, colors.raised, colors.selected, colors.ground, colors.groundEnd];
    const tint = legible(
      areaTints[index % areaTints.length] ?? colors.accent,
      colors.text,
      surfaces,
      TEXT_CONTRAST,
    );
    return [area, { tint, surface }];
  });
  return {
    ...material,
    colors,
    content: deriveContent(colors, isDark, recipe),
    areas: Object.fromEntries(areas),
  };
}

/** The same theme without movement or tilt. */
export function stilled(theme: Theme): Theme {
  return { ...theme, card: { ...theme.card, tilt: 0 }, motion: { ...theme.motion, shortMs: 0, longMs: 0 } };
}
