import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';
import { countCharacters } from '@/utils/text';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MULTILINE_STYLE = { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' } as const;

export interface TextFieldProps extends BaseInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the field as invalid when its error is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** Shows a counter. Longer input is kept, so that validation can refuse it without losing text. */
  characterLimit?: number;
  trailing?: ReactNode;
}

/** A labelled input with its error, hint and counter; `secureTextEntry` adds a reveal button. */
export function TextField({
  label,
  hideLabel,
  error,
  invalid,
  hint,
  characterLimit,
  trailing,
  secureTextEntry,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter count={countCharacters(props.value ?? '')} limit={characterLimit} />
  );

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View
        className={mergeClasses(
          'rounded-field border border-border bg-surface px-3.5',
          isFocused && 'border-primary',
          (invalid || error) && 'border-danger',
        )}
      >
        <View className="min-h-[50px] flex-row items-center gap-2">
          <BaseInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={secureTextEntry && !isRevealed}
            style={[props.multiline && MULTILINE_STYLE, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {!props.multiline && counter}
          {trailing}
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide password' : 'Show password'}
              variant="plain"
              color="foreground-muted"
              className="-mr-2.5"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
        {props.multiline && counter && <View className="pb-3">{counter}</View>}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="small" color="foreground-muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
