import { Image } from 'expo-image';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

import appIcon from '../../../assets/icon-small.jpg';

/** An example of a push as the lock screen shows it. */
export function PushPreview({ showNames }: { showNames: boolean }) {
  const text = showNames ? 'Alex sent you a message' : 'You have a new message';

  return (
    <View
      accessible
      role="img"
      aria-label={`Example notification: ${text}`}
      className="my-2 rounded-media bg-primary-soft px-3 py-5"
    >
      <Card className="flex-row items-center gap-2.5 p-3">
        <Image source={appIcon} accessibilityLabel="" className="h-9 w-9 rounded-[9px]" />
        <View className="flex-1">
          <View className="flex-row justify-between">
            <Text variant="smallStrong">Sepal</Text>
            <Text variant="caption" color="foreground-muted">
              now
            </Text>
          </View>
          <Text variant="small">{text}</Text>
        </View>
      </Card>
    </View>
  );
}
