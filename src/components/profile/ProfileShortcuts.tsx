import { Pressable, View } from 'react-native';

import { IconBadge, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { profileShortcuts } from './profile-shortcuts';

/** The row of shortcuts to the member's private screens. */
export function ProfileShortcuts() {
  const navigation = useAppNavigation();

  return (
    <View className="flex-row">
      {profileShortcuts.map(({ label, icon, openScreen }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => openScreen(navigation)}
          className="flex-1 items-center gap-1.5 active:opacity-60"
        >
          <IconBadge icon={icon} />
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
