import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Text } from '@/components/ui';
import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { useAnnouncement } from '@/hooks/use-announcement';
import { closeDialog, useDialogStore } from '@/stores/dialog.store';
import { durations } from '@/theme';

const cancelDialog = () => closeDialog(false);

/** Renders the dialog of `confirm`. */
export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);

  useBackHandler(dialog !== null, cancelDialog);
  useAnnouncement(dialog?.title);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;

  return (
    <Animated.View entering={FadeIn.duration(durations.fast)} style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center p-6">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim/55"
          onPress={cancelDialog}
        />
        <View
          role="alertdialog"
          aria-modal
          aria-label={dialog.title}
          onAccessibilityEscape={cancelDialog}
          className="max-h-[85%] w-full max-w-[340px] gap-2 rounded-sheet bg-surface p-5"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 pb-3 pt-1">
            <Text role="heading" variant="heading" className="text-center">
              {dialog.title}
            </Text>
            {!!dialog.message && (
              <Text color="foreground-muted" className="text-center">
                {dialog.message}
              </Text>
            )}
          </ScrollView>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.destructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button label={dialog.cancelLabel ?? 'Cancel'} variant="outline" onPress={cancelDialog} />
        </View>
      </View>
    </Animated.View>
  );
}
