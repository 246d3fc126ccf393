import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Chip, IconButton, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import { pluralise } from '@/utils/format';

const PRESET_DAY_COUNTS = [3, 7, 14, 30];
const MAX_DAY_COUNT = 90;

interface DayCountPickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

/** Chooses the length of a break, by preset or day by day. */
export function DayCountPicker({ dayCount, onChange }: DayCountPickerProps) {
  const endsAt = addDays(useCurrentMinute(), dayCount);
  useAnnouncement(pluralise(dayCount, 'day'));

  return (
    <View className="gap-2 px-4 pb-3.5 pt-1">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label="One day less"
          disabled={dayCount <= 1}
          onPress={() => onChange(dayCount - 1)}
        />
        <View accessible className="flex-1 items-center">
          <Text variant="title">{pluralise(dayCount, 'day')}</Text>
          <Text variant="small" color="foreground-muted" className="text-center">
            {`Until ${format(endsAt, 'EEE, d\u00A0MMMM')}`}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label="One day more"
          disabled={dayCount >= MAX_DAY_COUNT}
          onPress={() => onChange(dayCount + 1)}
        />
      </View>
      <View role="radiogroup" aria-label="Length of the break" className="flex-row gap-2">
        {PRESET_DAY_COUNTS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={String(preset)}
            aria-label={pluralise(preset, 'day')}
            selected={preset === dayCount}
            onPress={() => onChange(preset)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
