import { Pressable, View } from 'react-native';

import { IconBadge, Sheet, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

import { plusMenuEntries } from './plus-menu-entries';

/** The sheet of everything that the member's role may create. */
export function PlusMenu({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const navigation = useAppNavigation();
  const { role } = useMe();
  const entries = plusMenuEntries.filter((entry) => entry.roles?.includes(role) ?? true);

  return (
    <Sheet visible={visible} onClose={onClose} title="Create">
      <View className="flex-row flex-wrap gap-2.5">
        {entries.map(({ title, subtitle, icon, roles, openScreen }) => (
          <Pressable
            key={title}
            role="button"
            aria-label={title}
            accessibilityHint={subtitle}
            className="grow basis-2/5 rounded-card bg-background p-3.5 active:opacity-70"
            onPress={() => {
              onClose();
              openScreen(navigation);
            }}
          >
            <IconBadge icon={icon} tone={roles ? 'accent' : 'primary'} className="mb-3" />
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="foreground-muted">
              {subtitle}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
