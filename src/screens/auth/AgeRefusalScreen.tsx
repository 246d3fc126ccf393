import Hourglass from 'lucide-react-native/icons/hourglass';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Tells someone under 18 that no account was created. */
export function AgeRefusalScreen() {
  const navigation = useAppNavigation();

  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon={Hourglass}
        title="Sepal is for adults"
        message="You need to be 18 or over to join. We haven’t created an account or kept your details. If you have questions about cannabis, a doctor or a local advice centre can help in confidence."
        action={{ label: 'Back to start', onPress: () => navigation.popToTop() }}
      />
    </ScrollScreen>
  );
}
