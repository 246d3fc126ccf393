import Annoyed from 'lucide-react-native/icons/annoyed';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import { View } from 'react-native';

import { Icon, IconBadge } from '@/components/ui';
import { moodColors } from '@/theme';
import { roundMood } from '@/utils/journal/entry';

const MOOD_ICONS = { 1: Frown, 2: Annoyed, 3: Meh, 4: Smile, 5: Laugh };
const ICON_SIZE_RATIO = 0.56;

/** The face nearest to `mood` on its color, or a grey face without a mood. */
export function MoodFace({ mood, size = 44 }: { mood: number | undefined; size?: number }) {
  if (mood === undefined) return <IconBadge icon={Meh} tone="muted" size={size} />;
  const nearestMood = roundMood(mood);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: moodColors[nearestMood] }}
    >
      <Icon icon={MOOD_ICONS[nearestMood]} size={Math.round(size * ICON_SIZE_RATIO)} color="ink" />
    </View>
  );
}
