import FileCheck from 'lucide-react-native/icons/file-check';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Replaces an editor or preview whose draft is no longer on the phone. */
export function ClosedDraft() {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon={FileCheck}
        title="This draft is closed"
        message="Everything you saved is in My writing."
        action={{ label: 'Open My writing', onPress: () => navigation.popTo('MyWriting') }}
      />
    </ScrollScreen>
  );
}
