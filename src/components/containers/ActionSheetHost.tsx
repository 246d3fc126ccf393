import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import { hideActionSheet, useActionSheetStore } from '@/stores/action-sheet.store';

/** Renders the menu of `showActionSheet`. */
export function ActionSheetHost() {
  const { title, actions, isVisible } = useActionSheetStore();
  return (
    <Sheet visible={isVisible} title={title} onClose={hideActionSheet}>
      <View className="rounded-card bg-background px-3.5 py-1.5">
        {actions.map(({ label, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            destructive={destructive}
            trailing={null}
            disabled={!isVisible}
            onPress={() => {
              hideActionSheet();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
