import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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

/** A scrolling single-select row of chips that includes the screen's side padding and keeps its selection in view. */
export function ChipRow<Value>({ options, value, onChange, className }: ChipRowProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [chipCenters, setChipCenters] = useState<Partial<Record<string, number>>>({});
  const selectedCenter = chipCenters[String(value)];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function recordChipLayout(optionValue: Value, { x, width }: LayoutRectangle) {
    setChipCenters((centers) => ({ ...centers, [String(optionValue)]: x + width / 2 }));
  }

  return (
    <View className={className}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row gap-2 px-4">
          {options.map(({ value: optionValue, label, icon, dotColor }) => (
            <Chip
              key={String(optionValue)}
              role="tab"
              label={label}
              icon={icon}
              dotColor={dotColor}
              selected={optionValue === value}
              onLayout={({ nativeEvent }) => recordChipLayout(optionValue, nativeEvent.layout)}
              onPress={() => onChange(optionValue)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
