import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { registerOpenSheet } from '@/stores/sheet.store';
import { layout } from '@/theme';

import { InsideSheetContext } from './sheet-context';
import { Text } from './Text';

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Close"
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-11 self-center rounded-full bg-border" />;
}

interface SheetProps {
  visible: boolean;
  /** Called on a drag down, a backdrop press or Android's back button; must set `visible` to false. */
  onClose: () => void;
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as high as its content, which is rendered in a portal outside the screen's React contexts. */
export function Sheet({ visible, onClose, title, trailing, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const topInset = useSafeAreaInsets().top + layout.gap;
  const paddingBottom = useBottomInset();

  useBackHandler(visible, onClose);
  useAnnouncement(visible ? title : undefined);
  useEffect(() => (visible ? registerOpenSheet() : undefined), [visible]);

  useEffect(() => {
    if (visible === isPresented.current) return;
    isPresented.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  const handleDismiss = () => {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={topInset}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom }}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            {trailing}
          </View>
          <InsideSheetContext value={true}>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
