import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { RadioRow, RowGroup } from '@/components/ui';
import { setAppearance, useAppearanceStore } from '@/stores/appearance.store';

const OPTIONS = [
  { value: 'system', title: 'Match my phone', icon: Smartphone },
  { value: 'light', title: 'Light', icon: Sun },
  { value: 'dark', title: 'Dark', icon: Moon },
] as const;

/** Chooses between the system, light and dark appearance. */
export function AppearanceSection() {
  const appearance = useAppearanceStore((state) => state.appearance);

  return (
    <RowGroup title="Appearance">
      {OPTIONS.map(({ value, title, icon }) => (
        <RadioRow
          key={value}
          icon={icon}
          title={title}
          selected={appearance === value}
          onPress={() => setAppearance(value)}
        />
      ))}
    </RowGroup>
  );
}
