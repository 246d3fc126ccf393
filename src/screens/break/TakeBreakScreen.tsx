import BellOff from 'lucide-react-native/icons/bell-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';

import { BreakCounter } from '@/components/break/BreakCounter';
import { BreakLandscape } from '@/components/break/BreakLandscape';
import { DayCountPicker } from '@/components/break/DayCountPicker';
import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Button, Card, ListRow, RowGroup } from '@/components/ui';
import { useBreakActions, useBreakProgress } from '@/hooks/break/use-break';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const DEFAULT_DAY_COUNT = 7;

/** Starts a break, or shows the one that is running. */
export function TakeBreakScreen() {
  const navigation = useAppNavigation();
  const progress = useBreakProgress();
  const { startBreak, isPending } = useBreakActions();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const openHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  const header = <ScreenHeader title="Take a break" />;

  if (progress) {
    return (
      <ScrollScreen header={header}>
        <BreakCounter {...progress} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label="Start my break" loading={isPending} onPress={() => startBreak(dayCount, openHome)} />
      }
    >
      <Card className="p-0">
        <BreakLandscape progress={0} />
        <DayCountPicker dayCount={dayCount} onChange={setDayCount} />
      </Card>
      <RowGroup>
        <ListRow
          icon={BellOff}
          title="Home goes quiet"
          subtitle="No feeds, stories or social notifications"
        />
        <ListRow
          icon={MessageCircle}
          title="You stay in touch"
          subtitle="Chats, Learn and your journal stay"
        />
        <ListRow
          icon={LockKeyhole}
          title="It’s just for you"
          subtitle="Nobody is told. End it at any time."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
