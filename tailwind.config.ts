import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { darkColors, lightColors, type Colors } from './src/theme/tokens';

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--${name})`])),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toCssVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(darkColors) },
      });
    }),
  ],
} satisfies Config;
