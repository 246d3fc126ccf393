import type { ComponentType } from 'react';
import { Text, TextInput, type TextInputProps, type TextStyle } from 'react-native';

/** A part of an input's text. */
interface TextRun {
  text: string;
  isHighlighted: boolean;
}

export interface HighlightedInputProps extends Omit<TextInputProps, 'value' | 'children'> {
  /** Their concatenation is the input's value. */
  runs: TextRun[];
  highlightStyle: TextStyle;
}

/** A text input that highlights parts of its text. */
export type HighlightedInput = ComponentType<HighlightedInputProps>;

/** Passes the runs as nested text, which the platform edits as one attributed string. */
export function NativeHighlightedInput({ runs, highlightStyle, ...inputProps }: HighlightedInputProps) {
  return (
    <TextInput {...inputProps}>
      <TextRuns runs={runs} highlightStyle={highlightStyle} />
    </TextInput>
  );
}

/** Renders each run as nested text. */
export function TextRuns({ runs, highlightStyle }: Pick<HighlightedInputProps, 'runs' | 'highlightStyle'>) {
  return runs.map(({ text, isHighlighted }, index) => (
    <Text key={index} style={isHighlighted && highlightStyle}>
      {text}
    </Text>
  ));
}
