import { StyleSheet, Text, TextInput, View } from 'react-native';

import { type HighlightedInputProps, TextRuns } from '@/adapters/highlighted-input';

/** Lays a transparent textarea over the coloured text, because a textarea has a single colour. */
export function BrowserHighlightedInput({
  runs,
  highlightStyle,
  style,
  ...inputProps
}: HighlightedInputProps) {
  const textareaStyle = { color: 'transparent', caretColor: inputProps.cursorColor, outlineWidth: 0 };
  // A heavier font would change the glyph widths and misplace the caret.
  const strokeStyle = { color: highlightStyle.color, WebkitTextStrokeWidth: '0.6px' };
  return (
    <View>
      <Text aria-hidden style={style}>
        {/* The space gives a trailing empty line its height. */}
        <TextRuns runs={runs} highlightStyle={strokeStyle} />{' '}
      </Text>
      <TextInput
        {...inputProps}
        value={runs.map((run) => run.text).join('')}
        style={[style, StyleSheet.absoluteFill, textareaStyle, { outlineStyle: 'solid' }]}
      />
    </View>
  );
}
