import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Pressable } from 'react-native';

import { Icon, Spinner, Text } from '@/components/ui';
import { mergeClasses, shadows } from '@/theme';

const stateStyles = {
  neutral: { containerClass: 'bg-surface', color: 'foreground', labelSuffix: '' },
  pending: { containerClass: 'bg-primary-soft', color: 'primary', labelSuffix: '' },
  correct: { containerClass: 'bg-primary', color: 'on-primary', labelSuffix: ', right answer' },
  wrong: { containerClass: 'bg-danger-soft', color: 'danger', labelSuffix: ', your wrong answer' },
} as const;

export type AnswerState = keyof typeof stateStyles;

interface AnswerOptionProps {
  label: string;
  state: AnswerState;
  disabled: boolean;
  onPress: () => void;
}

/** One option of a question. */
export function AnswerOption({ label, state, disabled, onPress }: AnswerOptionProps) {
  const { containerClass, color, labelSuffix } = stateStyles[state];
  return (
    <Pressable
      role="button"
      aria-label={label + labelSuffix}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-3 rounded-card px-4 py-3 active:opacity-70',
        containerClass,
      )}
      style={shadows.card}
    >
      <Text variant="bodyStrong" color={color} className="flex-1">
        {label}
      </Text>
      {state === 'pending' && <Spinner aria-hidden color={color} />}
      {state === 'correct' && <Icon icon={CircleCheck} color={color} />}
      {state === 'wrong' && <Icon icon={CircleX} color={color} />}
    </Pressable>
  );
}
