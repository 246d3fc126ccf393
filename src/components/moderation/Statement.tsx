import { View } from 'react-native';

import { Text } from '@/components/ui';

/** Someone's words under a small label. `quoted` sets them apart on a muted fill. */
export function Statement({ label, text, quoted }: { label: string; text: string; quoted?: boolean }) {
  return (
    <View className={quoted ? 'gap-1 rounded-field bg-surface-muted p-3' : 'gap-1'}>
      <Text variant="smallStrong" color="foreground-muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
