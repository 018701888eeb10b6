import type { Theme } from './types';

type Variables = Record<`--${string}`, string | number>;

function prefixed(prefix: string, values: object): Variables {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      `--${prefix}-${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`,
      value,
    ]),
  );
}

/** What the classes of tailwind.config.js refer to. Lengths carry `px` in CSS and are bare numbers on phones. */
export function themeVariables(theme: Theme, unit: 'px' | 'number'): Variables {
  const lengths = Object.entries(theme.radii).map(([name, size]) => [
    name,
    unit === 'px' ? `${size}px` : size,
  ]);
  return { ...prefixed('color', theme.colors), ...prefixed('radius', Object.fromEntries(lengths)) };
}
