import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { IconButton, Text, TextField } from '@/components/ui';
import {
  toggleMarkdownFormat,
  type MarkdownFormat,
  type TextSelection,
} from '@/utils/writing/markdown-format';

const FORMAT_BUTTONS: { label: string; icon: LucideIcon; format: MarkdownFormat }[] = [
  { label: 'Heading', icon: Heading, format: { linePrefix: '## ' } },
  { label: 'Bold', icon: Bold, format: { before: '**', after: '**', placeholder: 'bold text' } },
  { label: 'Italic', icon: Italic, format: { before: '_', after: '_', placeholder: 'italic text' } },
  { label: 'List', icon: List, format: { linePrefix: '- ' } },
  { label: 'Quote', icon: Quote, format: { linePrefix: '> ' } },
  { label: 'Link', icon: Link, format: { before: '[', after: '](https://)', placeholder: 'link text' } },
];

interface MarkdownFieldProps {
  label: string;
  placeholder: string;
  value: string;
  error?: string;
  minHeight: number;
  onChange: (text: string) => void;
}

/** A multi-line field under a bar that formats the selection as Markdown. */
export function MarkdownField({ label, placeholder, value, error, minHeight, onChange }: MarkdownFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>({ start: value.length, end: value.length });
  // Set only for the render after a format: a permanently controlled selection makes the caret jump while typing.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyFormat(format: MarkdownFormat) {
    const { text, selection } = toggleMarkdownFormat(
      { text: value, selection: selectionRef.current },
      format,
    );
    inputRef.current?.focus();
    selectionRef.current = selection;
    onChange(text);
    setRequestedSelection(selection);
  }

  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{label}</Text>
      <View
        role="toolbar"
        aria-label="Formatting"
        className="flex-row justify-around rounded-field bg-surface-muted"
      >
        {FORMAT_BUTTONS.map((button) => (
          <IconButton
            key={button.label}
            compact
            variant="plain"
            icon={button.icon}
            label={button.label}
            onPress={() => applyFormat(button.format)}
          />
        ))}
      </View>
      <TextField
        ref={inputRef}
        multiline
        hideLabel
        label={label}
        placeholder={placeholder}
        value={value}
        error={error}
        selection={requestedSelection}
        style={{ minHeight }}
        onChangeText={(text) => {
          setRequestedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
      />
    </View>
  );
}
