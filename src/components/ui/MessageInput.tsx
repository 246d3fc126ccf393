import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';
import { countCharacters } from '@/utils/text';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { CharacterCounter } from './CharacterCounter';
import { IconButton } from './IconButton';

const COUNTER_THRESHOLD_RATIO = 0.9;
const MAX_INPUT_HEIGHT = 120;

interface MessageInputProps extends BaseInputProps {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  sendLabel: string;
  characterLimit: number;
  onSend: () => void;
}

/** The input bar for comments and messages; blank or overlong text cannot be sent. */
export function MessageInput({ sendLabel, characterLimit, onSend, className, ...props }: MessageInputProps) {
  const characterCount = countCharacters(props.value.trim());
  const canSend = characterCount > 0 && characterCount <= characterLimit;

  return (
    <View className={mergeClasses('gap-1', className)}>
      {characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <CharacterCounter count={characterCount} limit={characterLimit} />
      )}
      <View className="flex-row items-end gap-2.5">
        <View className="flex-1 flex-row rounded-3xl bg-surface-muted px-4">
          <BaseInput
            multiline
            aria-label={props.placeholder}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
            {...props}
          />
        </View>
        <IconButton icon={Send} label={sendLabel} variant="primary" disabled={!canSend} onPress={onSend} />
      </View>
    </View>
  );
}
