import { View } from 'react-native';

import { Text } from '@/components/ui';

/** The terracotta title and the explanation that open an account form. */
export function FormIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2 pb-2">
      <Text variant="title" color="accent" role="heading">
        {title}
      </Text>
      <Text color="foreground-muted">{message}</Text>
    </View>
  );
}
