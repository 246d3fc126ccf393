import { useRef } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { FieldError, Text, TextField } from '@/components/ui';
import { isDatePartComplete, type DateParts } from '@/utils/auth/birth-date';

const PARTS = [
  { name: 'day', label: 'Day', placeholder: 'DD', maxValue: 31, className: 'flex-[2]' },
  { name: 'month', label: 'Month', placeholder: 'MM', maxValue: 12, className: 'flex-[2]' },
  { name: 'year', label: 'Year', placeholder: 'YYYY', maxValue: null, className: 'flex-[3]' },
] as const;

interface BirthDateFieldProps {
  value: DateParts;
  error?: string;
  onChange: (value: DateParts) => void;
}

/** Day, month and year inputs; the focus advances when a part is complete and returns on backspace. */
export function BirthDateField({ value, error, onChange }: BirthDateFieldProps) {
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function changePart({ name, placeholder, maxValue }: (typeof PARTS)[number], index: number, text: string) {
    const digits = text.replace(/\D/g, '');
    onChange({ ...value, [name]: digits });
    if (maxValue && isDatePartComplete(digits, maxValue)) inputsRef.current[index + 1]?.focus();
    // The iOS number pad has no key that closes it, and it covers the controls below this field.
    if (name === 'year' && digits.length === placeholder.length) Keyboard.dismiss();
  }

  return (
    <View role="group" aria-label="Date of birth" className="gap-1.5">
      <Text variant="smallStrong">Date of birth</Text>
      <View className="flex-row gap-2">
        {PARTS.map((part, index) => (
          <View key={part.name} className={part.className}>
            <TextField
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              label={part.label}
              hideLabel
              invalid={Boolean(error)}
              placeholder={part.placeholder}
              maxLength={part.placeholder.length}
              inputMode="numeric"
              autoComplete={`birthdate-${part.name}`}
              value={value[part.name]}
              onChangeText={(text) => changePart(part, index, text)}
              onKeyPress={({ nativeEvent }) => {
                if (nativeEvent.key === 'Backspace' && !value[part.name])
                  inputsRef.current[index - 1]?.focus();
              }}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
      {!error && (
        <Text variant="small" color="foreground-muted">
          No other member sees it. You can’t change it later.
        </Text>
      )}
    </View>
  );
}
