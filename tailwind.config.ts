import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { FONTS } from './lib/theme/fonts';
import { BRAND, PALETTES, type Palette } from './lib/theme/palette';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variablesOf = (palette: Palette) => ({
  ':root': Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])),
});

// Spacing is in px, so that a browser's font size scales only the text, as a phone's does.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${16 * parseFloat(size)}px` : size,
  ]),
);

export default {
  content: { relative: true, files: ['./components/**/*.tsx'] },
  // No class is ever set: the variables follow the system by themselves.
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  corePlugins: { fontWeight: false },
  theme: {
    spacing,
    extend: {
      fontFamily: FONTS,
      colors: {
        brand: BRAND,
        ...Object.fromEntries(
          Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
        ),
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ...variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': variablesOf(PALETTES.dark),
      }),
    ),
  ],
} satisfies Config;
