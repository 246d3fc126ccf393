import { fontFamilies, palettes, radii, typeScale, type ColorScheme } from './tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]));
}

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the CSS variables that the color classes read, with the values of `colorScheme`. */
export function createColorVariables(colorScheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[colorScheme]).map(([token, hexColor]) => [
      `--color-${token}`,
      parseHexColor(hexColor).join(' '),
    ]),
  );
}

/** The design tokens in the shape of Tailwind's `theme.extend`. */
export const tailwindTheme = {
  colors: mapValues(palettes.light, (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`),
  fontFamily: fontFamilies,
  fontSize: mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
    `${fontSize}px`,
    `${lineHeight}px`,
  ]),
  borderRadius: mapValues(radii, (radius) => `${radius}px`),
};
