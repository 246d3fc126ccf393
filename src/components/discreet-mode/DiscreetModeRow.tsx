import EyeOff from 'lucide-react-native/icons/eye-off';

import { SwitchRow } from '@/components/ui';
import { authenticateOwner, saveDiscreetMode, useDiscreetModeStore } from '@/stores/discreet-mode.store';
import { STORAGE_FAILURE_MESSAGE } from '@/stores/record-storage';
import { showToast } from '@/stores/toast.store';

async function changeDiscreetMode(isEnabled: boolean): Promise<void> {
  const result = await authenticateOwner(isEnabled ? 'Turn on discreet mode' : 'Turn off discreet mode');
  if (result === 'noPasscode') showToast('Set a passcode on your phone first.', { tone: 'error' });
  if (result !== 'authenticated') return;
  await saveDiscreetMode(isEnabled).catch(() => showToast(STORAGE_FAILURE_MESSAGE, { tone: 'error' }));
}

/** The switch of discreet mode. Either direction needs the phone's lock. */
export function DiscreetModeRow() {
  const isEnabled = useDiscreetModeStore((state) => state.isEnabled);

  return (
    <SwitchRow
      icon={EyeOff}
      title="Discreet mode"
      subtitle="App lock and covered photos"
      value={isEnabled}
      onChange={(value) => void changeDiscreetMode(value)}
    />
  );
}
