import { formatHex, formatRgb, interpolate, rgb, wcagContrast } from 'culori';

/** What `over` looks like when laid on `base` at this opacity. */
export function mix(base: string, over: string, opacity: number): string {
  return formatHex(interpolate([base, over])(opacity));
}

export function translucent(color: string, alpha: number): string {
  return formatRgb({ ...rgb(color)!, alpha });
}

/** Moves `color` towards `ink`, no further than it takes to reach `contrast` on every surface. */
export function legible(color: string, ink: string, surfaces: string[], contrast: number): string {
  for (let share = 0; share < 1; share += 0.04) {
    const candidate = mix(color, ink, share);
    if (surfaces.every((surface) => wcagContrast(candidate, surface) >= contrast)) return candidate;
  }
  return ink;
}
