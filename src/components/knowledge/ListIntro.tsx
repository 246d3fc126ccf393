import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { MedicalNotice } from './MedicalNotice';

/** The lead sentence and the disclaimer above a knowledge list. */
export function ListIntro({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View className="gap-3 pb-3">
      <Text color="foreground-muted">{text}</Text>
      {children}
      <MedicalNotice />
    </View>
  );
}
