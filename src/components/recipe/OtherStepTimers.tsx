import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import type { Recipe } from '@/dtos';
import { useStepTimer } from '@/hooks/knowledge/use-step-timer';
import { getTimerId, useCookingStore } from '@/stores/cooking.store';
import { formatCountdown } from '@/utils/knowledge/step-timer';

const STATUS_ICONS = { idle: Timer, running: Timer, paused: Pause, done: BellRing };

function TimerChip({ recipe, stepIndex, onSelectStep }: OtherStepTimersProps) {
  const { status, remainingSeconds } = useStepTimer(
    getTimerId(recipe.id, stepIndex),
    recipe.steps[stepIndex].timerSeconds ?? 0,
  );
  return (
    <Chip
      icon={STATUS_ICONS[status]}
      label={`Step ${stepIndex + 1} · ${status === 'done' ? 'Time’s up' : formatCountdown(remainingSeconds)}`}
      onPress={() => onSelectStep(stepIndex)}
    />
  );
}

interface OtherStepTimersProps {
  recipe: Recipe;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
}

/** One chip for each started timer of a step other than `stepIndex`, which returns to that step. */
export function OtherStepTimers({ recipe, stepIndex, onSelectStep }: OtherStepTimersProps) {
  const timers = useCookingStore((state) => state.timers);
  const timedIndexes = [...recipe.steps.keys()].filter(
    (index) => index !== stepIndex && timers[getTimerId(recipe.id, index)],
  );
  if (timedIndexes.length === 0) return null;

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {timedIndexes.map((index) => (
        <TimerChip key={index} recipe={recipe} stepIndex={index} onSelectStep={onSelectStep} />
      ))}
    </View>
  );
}
