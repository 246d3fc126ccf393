import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { hideActionSheet } from '@/stores/action-sheet.store';
import { closeDialog, useDialogStore } from '@/stores/dialog.store';
import { useSheetStore } from '@/stores/sheet.store';

import { ActionSheetHost } from './ActionSheetHost';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

function closeOverlays() {
  closeDialog(false);
  hideActionSheet();
}

/** Stacks sheets, then the dialog, then the toast above its children. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const isSheetOpen = useSheetStore((state) => state.openCount > 0);
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);

  // The provider unmounts when the account changes, and one account's actions must not reach the next.
  useEffect(() => closeOverlays, []);

  return (
    <View className="flex-1">
      <View aria-hidden={isDialogOpen} collapsable={false} className="flex-1">
        <BottomSheetModalProvider>
          <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
            {children}
          </View>
          <ActionSheetHost />
        </BottomSheetModalProvider>
      </View>
      <DialogHost />
      <ToastHost />
    </View>
  );
}
