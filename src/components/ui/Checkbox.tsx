import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/theme';

import { CheckMark } from './CheckMark';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

/** A checkbox with its label and error. */
export function Checkbox({ label, checked, onChange, error }: CheckboxProps) {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
      >
        <CheckMark checked={checked} className={mergeClasses('rounded-lg', error && 'border-danger')} />
        <Text className="flex-1">{label}</Text>
      </Pressable>
      <View className="pl-9">
        <FieldError message={error} />
      </View>
    </View>
  );
}
