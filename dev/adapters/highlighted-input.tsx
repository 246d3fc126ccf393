import { StyleSheet, Text, TextInput, View } from 'react-native';

import { type HighlightedInputProps, TextRuns } from '@/adapters/highlighted-input';

/** Lays a transparent textarea over the coloured text, because a textarea has a single colour. */
export function BrowserHighlightedInput({ runs, style, ...inputProps }: HighlightedInputProps) {
  const textareaStyle = { color: 'transparent', caretColor: inputProps.cursorColor, outlineWidth: 0 };
  return (
    <View>
      <Text aria-hidden style={style}>
        {/* The space gives a trailing empty line its height. */}
        <TextRuns runs={runs} />{' '}
      </Text>
      <TextInput
        {...inputProps}
        value={runs.map((run) => run.text).join('')}
        style={[style, StyleSheet.absoluteFill, textareaStyle, { outlineStyle: 'solid' }]}
      />
    </View>
  );
}
