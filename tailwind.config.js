const getColorToken = (name) => `rgb(var(--color-${name}) / <alpha-value>)`;

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        ['background', 'surface', 'foreground', 'primary'].map((name) => [name, getColorToken(name)]),
      ),
      fontFamily: { sans: ['Montserrat_400Regular'], heading: ['Montserrat_700Bold'] },
    },
  },
};
