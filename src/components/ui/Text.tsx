import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses, useThemeColors, type ColorToken } from '@/theme';

const variantClasses = {
  title: 'font-bold text-title tracking-[-0.4px]',
  heading: 'font-semibold text-heading',
  article: 'font-regular text-article',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-semibold text-small',
  caption: 'font-medium text-caption',
};

type TextVariant = keyof typeof variantClasses;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** Text in one of the type scale's variants. */
export function Text({ variant = 'body', color, className, style, ...props }: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      className={mergeClasses(variantClasses[variant], !color && 'text-foreground', className)}
      style={[color && { color: colors[color] }, style]}
      {...props}
    />
  );
}
