import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogStore } from '@/stores/dialog.store';
import { ActionSheetHost } from './ActionSheetHost';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Stacks sheets, then the dialog, then the toast above its children. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return (
    <View className="flex-1">
      <View aria-hidden={isDialogOpen} collapsable={false} className="flex-1">
        <BottomSheetModalProvider>
          {children}
          <ActionSheetHost />
        </BottomSheetModalProvider>
      </View>
      <DialogHost />
      <ToastHost />
    </View>
  );
}
