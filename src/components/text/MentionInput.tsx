import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { MessageInput } from '@/components/ui';
import { completeToken, findTokenAtCaret } from '@/utils/text-segments';

interface MentionInputProps extends ComponentProps<typeof MessageInput> {
  onChangeText: (text: string) => void;
  /** Renders the candidates for the mention being typed; `onSelect` completes it with a handle. */
  renderSuggestions: (query: string, onSelect: (handle: string) => void) => ReactNode;
}

/** The comment and chat input bar, with suggestions while an @mention is being typed. */
export function MentionInput({ renderSuggestions, ...inputProps }: MentionInputProps) {
  const { value, onChangeText } = inputProps;
  const [caretIndex, setCaretIndex] = useState(value.length);
  const token = findTokenAtCaret(value, caretIndex);
  const mention = token?.sigil === '@' && token.word !== '' ? token : undefined;

  return (
    <View>
      {mention &&
        renderSuggestions(mention.word, (handle) => {
          onChangeText(completeToken(value, mention, handle));
          setCaretIndex(mention.start + `@${handle} `.length);
        })}
      <MessageInput
        {...inputProps}
        onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
      />
    </View>
  );
}
