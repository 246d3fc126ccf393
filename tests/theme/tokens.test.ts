import { aromaColors, moodColors, palettes, type ColorToken } from '@/theme';
import { parseHexColor } from '@/theme/tailwind-theme';

const MIN_TEXT_CONTRAST = 4.5;

const textAndFillPairs: [ColorToken, ColorToken][] = [
  ...(['foreground', 'foreground-muted', 'primary', 'accent', 'danger'] as const).flatMap((text) =>
    (['background', 'surface', 'surface-muted'] as const).map((fill): [ColorToken, ColorToken] => [
      text,
      fill,
    ]),
  ),
  ['on-primary', 'primary'],
  ['primary', 'primary-soft'],
  ['on-accent', 'accent'],
  ['accent', 'accent-soft'],
  ['on-danger', 'danger'],
  ['danger', 'danger-soft'],
  ['on-picture-primary', 'picture'],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, fillColor: string): number {
  const luminances = [textColor, fillColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(textAndFillPairs)('keeps %s text legible on %s', (text, fill) => {
    expect(calculateContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(Object.entries({ ...moodColors, ...aromaColors }))(
  'keeps ink legible on mood or aroma %s',
  (_, fillColor) => {
    expect(calculateContrast(palettes.light.ink, fillColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
