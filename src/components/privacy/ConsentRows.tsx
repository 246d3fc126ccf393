import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { SwitchRow } from '@/components/ui';
import type { Consent, ConsentKind } from '@/dtos';
import { usePushConsent } from '@/hooks/notification/use-push-consent';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetConsent } from '@/queries/consent/use-consents';
import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';

const STATISTICS_DIALOG = {
  title: 'Share anonymous statistics?',
  message:
    'The moods in your journal count towards weekly totals that carry no name. Your notes are never used. You can turn this off at any time.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Not now',
};

/** The switches of the consents that the server stores. The journal's leads to its own screens. */
export function ConsentRows({ consents }: { consents: Consent[] }) {
  const navigation = useAppNavigation();
  const push = usePushConsent();
  const { mutate: setConsent, isPending } = useSetConsent();

  function getSwitchProps(kind: ConsentKind, description: string) {
    const grantedAt = consents.find((consent) => consent.kind === kind && consent.granted)?.changedAt;
    if (!grantedAt) return { value: false, subtitle: description };
    return {
      value: true,
      subtitle: `Given on ${format(grantedAt, isThisYear(grantedAt) ? 'd MMMM' : 'd MMM y')}`,
    };
  }

  async function changeStatisticsConsent(granted: boolean) {
    if (granted && !(await confirm(STATISTICS_DIALOG))) return;
    setConsent({ kind: 'anonStats', granted }, { onError: showErrorToast });
  }

  return (
    <>
      <SwitchRow
        icon={NotebookPen}
        title="Journal"
        {...getSwitchProps('journal', 'Private notes and moods')}
        onChange={(granted) => navigation.navigate(granted ? 'Journal' : 'WithdrawJournal')}
      />
      <SwitchRow
        icon={ChartColumn}
        title="Anonymous statistics"
        {...getSwitchProps('anonStats', 'Weekly mood totals only')}
        disabled={isPending}
        onChange={(granted) => void changeStatisticsConsent(granted)}
      />
      <SwitchRow
        icon={Bell}
        title="Push notifications"
        {...getSwitchProps('push', 'Even when Sepal is closed')}
        disabled={push.isChanging}
        onChange={push.setGranted}
      />
    </>
  );
}
