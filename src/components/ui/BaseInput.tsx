import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ElementType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, layout, typeScale, useThemeColors, useThemeScheme } from '@/theme';

import { InsideSheetContext } from './sheet-context';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame, which fills its row; inside a `Sheet` it lifts the sheet above the keyboard. */
export function BaseInput({ style, ...props }: BaseInputProps) {
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  const Input: ElementType = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize,
    // The frame around the input indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
