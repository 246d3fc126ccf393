import type { ComponentType, Ref } from 'react';
import { Text, TextInput, type TextInputProps } from 'react-native';

/** A part of an input's text with its own colour. */
export interface TextRun {
  text: string;
  color: string;
}

export interface HighlightedInputProps extends Omit<TextInputProps, 'value' | 'children'> {
  /** Their concatenation is the input's value. */
  runs: TextRun[];
  ref?: Ref<TextInput>;
}

/** A text input that colours parts of its text. */
export type HighlightedInput = ComponentType<HighlightedInputProps>;

/** Passes the runs as nested text, which the platform edits as one attributed string. */
export function NativeHighlightedInput({ runs, ...inputProps }: HighlightedInputProps) {
  return (
    <TextInput {...inputProps}>
      <TextRuns runs={runs} />
    </TextInput>
  );
}

/** Renders each run as nested text in its colour. */
export function TextRuns({ runs }: { runs: TextRun[] }) {
  return runs.map(({ text, color }, index) => (
    <Text key={index} style={{ color }}>
      {text}
    </Text>
  ));
}
