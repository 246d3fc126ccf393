import BellRing from 'lucide-react-native/icons/bell-ring';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Button, Card, IconBadge, IconButton, Text } from '@/components/ui';
import { useStepTimer } from '@/hooks/knowledge/use-step-timer';
import { pauseStepTimer, resetStepTimer, startStepTimer } from '@/services/step-timer.service';
import { formatCountdown } from '@/utils/knowledge/step-timer';

/** A step's countdown with its start, pause and reset buttons. */
export function StepTimerCard({ timerId, durationSeconds }: { timerId: string; durationSeconds: number }) {
  const { status, remainingSeconds } = useStepTimer(timerId, durationSeconds);
  const startTimer = () => startStepTimer(timerId, remainingSeconds);
  const resetTimer = () => resetStepTimer(timerId);
  const mainActions = {
    idle: { label: 'Start timer', onPress: startTimer },
    running: { label: 'Pause', onPress: () => pauseStepTimer(timerId, remainingSeconds) },
    paused: { label: 'Resume', onPress: startTimer },
    done: { label: 'Got it', onPress: resetTimer },
  };
  const isDone = status === 'done';

  return (
    <Card className="flex-row flex-wrap items-center gap-2.5">
      <IconBadge icon={isDone ? BellRing : Timer} tone="accent" />
      <Text
        role="timer"
        variant={isDone ? 'heading' : 'title'}
        color={status === 'idle' ? 'foreground' : 'accent'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {isDone ? 'Time’s up' : formatCountdown(remainingSeconds)}
      </Text>
      <View className="grow flex-row items-center justify-end">
        {status === 'paused' && (
          <IconButton icon={RotateCcw} label="Reset timer" variant="plain" onPress={resetTimer} />
        )}
        <Button compact variant="soft" {...mainActions[status]} />
      </View>
    </Card>
  );
}
