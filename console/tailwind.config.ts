import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { createColorVariables, tailwindTheme } from '../src/theme/tailwind-theme';
import { shadows } from '../src/theme/tokens';

export default {
  content: { relative: true, files: ['./index.html', './src/**/*.{ts,tsx}'] },
  theme: {
    extend: {
      ...tailwindTheme,
      // Unlike Android, a browser selects the font file by weight.
      fontFamily: { sans: ['Montserrat', 'system-ui', 'sans-serif'] },
      boxShadow: { card: shadows.card.boxShadow, floating: shadows.floating.boxShadow },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
