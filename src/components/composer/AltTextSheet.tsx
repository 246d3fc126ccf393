import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Sheet, Text, TextField } from '@/components/ui';
import { MAX_ALT_TEXT_LENGTH } from '@/constants/composer';
import { findAltTextError } from '@/utils/post/post-validation';

interface AltTextFieldProps {
  value: string;
  onChange: (altText: string) => void;
}

/** Holds the text itself: a value that crosses the sheet's portal arrives late and moves the caret. */
function AltTextField({ value, onChange }: AltTextFieldProps) {
  const [text, setText] = useState(value);

  function handleChangeText(newText: string) {
    setText(newText);
    onChange(newText.trim());
  }

  return (
    <TextField
      label="Description"
      placeholder="A seedling in a clay pot on a windowsill"
      multiline
      value={text}
      onChangeText={handleChangeText}
      characterLimit={MAX_ALT_TEXT_LENGTH}
      error={findAltTextError(text)}
    />
  );
}

interface AltTextSheetProps extends AltTextFieldProps {
  visible: boolean;
  picture: ReactNode;
  onClose: () => void;
}

/** Edits the alt text of one media item. Every keystroke is kept, so dismissing loses nothing. */
export function AltTextSheet({ visible, picture, value, onChange, onClose }: AltTextSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Alt text">
      <View className="gap-4">
        <View className="flex-row items-center gap-3">
          <View className="h-16 w-16 overflow-hidden rounded-media bg-surface-muted">{picture}</View>
          <Text variant="small" color="foreground-muted" className="flex-1">
            Say what’s in the picture. Screen readers read it to members who can’t see it.
          </Text>
        </View>
        <AltTextField value={value} onChange={onChange} />
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}
