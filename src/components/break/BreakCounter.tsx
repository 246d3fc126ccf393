import { format } from 'date-fns/format';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useBreakActions } from '@/hooks/break/use-break';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { confirm } from '@/stores/dialog.store';
import type { BreakProgress } from '@/utils/break-progress';

import { BreakLandscape } from './BreakLandscape';

const COUNTER_STYLE = { fontSize: 52, lineHeight: 62, letterSpacing: -1.5 };
const END_DIALOG = {
  title: 'End your break?',
  message: 'Feeds, stories and notifications come back. You can take another whenever you like.',
  confirmLabel: 'End break',
  cancelLabel: 'Keep going',
};

/** The private day counter of a running break, with the way to end it. */
export function BreakCounter({ dayNumber, dayCount, endsAt }: BreakProgress) {
  const navigation = useAppNavigation();
  const { endBreak, isPending } = useBreakActions();

  async function confirmEnd() {
    if (await confirm(END_DIALOG)) endBreak();
  }

  return (
    <Card className="p-0">
      <BreakLandscape progress={(dayNumber - 0.5) / dayCount} />
      <View className="px-5 pb-2 pt-2">
        <View
          accessible
          role="heading"
          aria-label={`Day ${dayNumber} of ${dayCount}`}
          className="items-center"
        >
          <Text variant="title" color="primary" maxFontSizeMultiplier={1.2} style={COUNTER_STYLE}>
            {`Day ${dayNumber}`}
          </Text>
          <Text variant="heading" className="text-center">{`of your ${dayCount}-day break`}</Text>
        </View>
        <Text color="foreground-muted" className="mb-5 mt-2.5 text-center">
          {`Feeds and stories rest until\u00A0${format(endsAt, 'd\u00A0MMM')}.\nOnly you can see this.`}
        </Text>
        <Button
          variant="soft"
          icon={NotebookPen}
          label="Note how you feel"
          onPress={() => navigation.navigate('Journal')}
        />
        <Button variant="text" label="End break" loading={isPending} onPress={() => void confirmEnd()} />
      </View>
    </Card>
  );
}
