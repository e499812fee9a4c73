// @ts-expect-error NativeWind publishes its preset without a module declaration.
import nativewindPreset from 'nativewind/preset';
import type {Config} from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import {lightPalette} from './src/shared/theme/palettes';

const colors = Object.fromEntries(
  Object.keys(lightPalette).map(token => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

// Only text is in rem, so that a browser's font size scales text as a phone's does.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, length]) => [
    step,
    length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
  ]),
);

function defineFontSize(sizePx: number, lineHeightPx: number): [string, string] {
  return [`${sizePx / 16}rem`, `${lineHeightPx / 16}rem`];
}

export default {
  content: ['./{src,web}/**/*.{ts,tsx}', './dev/preview/**/*.tsx'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {...colors, white: '#FFFFFF', black: '#000000', transparent: 'transparent'},
    spacing,
    // On the phone, NativeWind's preset extends `sans` with the system font.
    extend: {fontFamily: {sans: ['Roboto']}},
    fontSize: {
      hero: defineFontSize(64, 70),
      display: defineFontSize(40, 46),
      title: defineFontSize(28, 34),
      header: defineFontSize(22, 28),
      subheader: defineFontSize(18, 24),
      row: defineFontSize(16, 22),
      body: defineFontSize(15, 22),
      caption: defineFontSize(14, 20),
      label: defineFontSize(12, 16),
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      input: '12px',
      button: '16px',
      card: '24px',
      sheet: '28px',
      full: '9999px',
    },
  },
} satisfies Config;
