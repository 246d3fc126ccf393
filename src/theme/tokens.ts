// This module has no imports, so that Tailwind, the app and the console can all load it.

const lightColors = {
  background: '#F6F8F6',
  surface: '#FFFFFF',
  'surface-muted': '#EAF0EC',
  foreground: '#1E2021',
  'foreground-muted': '#59645F',
  primary: '#4C6B5E',
  'on-primary': '#FFFFFF',
  'primary-soft': '#DDE8E1',
  accent: '#B2401C',
  'on-accent': '#FFFFFF',
  'accent-soft': '#FBE9E1',
  border: '#D3DDD8',
  danger: '#C62828',
  'on-danger': '#FFFFFF',
  'danger-soft': '#FCEBEA',
  like: '#E0403A',
};

const darkColors: typeof lightColors = {
  background: '#171A19',
  surface: '#222625',
  'surface-muted': '#2E3432',
  foreground: '#F4F6F5',
  'foreground-muted': '#A5B3AD',
  primary: '#9DC2B0',
  'on-primary': '#12201A',
  'primary-soft': '#2A3B34',
  accent: '#F08A66',
  'on-accent': '#2A120A',
  'accent-soft': '#3D2820',
  border: '#3A423F',
  danger: '#FF8A80',
  'on-danger': '#2D0B08',
  'danger-soft': '#402523',
  like: '#FF6B62',
};

// Pictures, moods and aromas look the same in both color schemes, and so does what is drawn on them.
const fixedColors = {
  scrim: '#000000',
  picture: '#0D1A14',
  'on-picture': '#FFFFFF',
  'on-picture-primary': '#B5DCC8',
  ink: '#1E2021',
  amber: '#F0A23C',
  pharmacy: '#2D6793',
};

/** Every color token, by color scheme. */
export const palettes = {
  light: { ...lightColors, ...fixedColors },
  dark: { ...darkColors, ...fixedColors },
};

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorToken = keyof Palette;

/** Fills for journal moods 1 to 5; text on them is `ink`. */
export const moodColors = { 1: '#EE9672', 2: '#F0B98A', 3: '#F2D27A', 4: '#B5CC7A', 5: '#7FB69A' };

/** Fills for aroma families; text on them is `ink`. */
export const aromaColors = {
  citrus: '#F2C14E',
  pine: '#7FB69A',
  herbal: '#B5CC7A',
  earthy: '#C9A583',
  spicy: '#EE9672',
  floral: '#C3A6DB',
};

/** The start and end color of each story tag style; text is `ink` on light and `on-picture` on the others. */
export const storyTagGradients = {
  light: ['#FFFFFF', '#FFFFFF'],
  dark: ['#1E2021EB', '#1E2021EB'],
  colour: ['#B2401C', '#A3620F'],
} as const;

/** One font family per weight, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Montserrat_400Regular',
  italic: 'Montserrat_400Regular_Italic',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

/** Font sizes and line heights in px. */
export const typeScale = {
  title: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 18, lineHeight: 24 },
  article: { fontSize: 16, lineHeight: 26 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** Corner radii in px. */
export const radii = { card: 20, media: 14, sheet: 28, bubble: 18, field: 14 };

/** Style objects for resting cards and for controls that float above content. */
export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(30, 32, 33, 0.05)' },
  floating: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.18)' },
};

/** Dimensions in px that several components depend on. */
export const layout = { screenPadding: 16, gap: 12, touchTarget: 44, tabBarHeight: 62, plusButtonSize: 54 };

/** Animation durations in milliseconds. */
export const durations = { fast: 160, standard: 260 };
