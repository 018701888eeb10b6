const COLORS = `ground ground-end card raised sheet navigation scrim text text-soft outline hairline accent
  on-accent danger on-danger success hovered pressed selected disabled focus caret text-selection match scrollbar`;
const RADII = 'control card sheet chip';

const variables = (prefix, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, `var(--${prefix}-${name})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element carries fifty unused variables, which each change of style works out again.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Replaces Tailwind's own palette, so that no class can name a colour outside the theme.
    colors: { transparent: 'transparent', ...variables('color', COLORS) },
    extend: { borderRadius: variables('radius', RADII) },
  },
};
