import { ScrollView, View } from 'react-native';

import { Chip, type ChipContent } from './Chip';

export interface ChipOption<Value> extends ChipContent {
  value: Value;
}

interface ChipRowProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

/** A scrolling single-select row of chips that includes the screen's side padding. */
export function ChipRow<Value>({ options, value, onChange, className }: ChipRowProps<Value>) {
  return (
    <View className={className}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" className="flex-row gap-2 px-4">
          {options.map(({ value: optionValue, label, icon, dotColor }) => (
            <Chip
              key={String(optionValue)}
              role="tab"
              label={label}
              icon={icon}
              dotColor={dotColor}
              selected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
