const { tailwindTheme } = require('./src/theme/tailwind-theme');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // font-medium, font-semibold and font-bold select a font family; a weight on top would be synthesized.
  corePlugins: { fontWeight: false },
  theme: { extend: tailwindTheme },
};
