import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { layout } from '@/theme';

import { Screen } from './Screen';
import type { ScreenSlots } from './screen-slots';
import { ScreenFooter } from './ScreenFooter';

// Leaves room under the caret for the field's frame and its error.
const CARET_CLEARANCE = 56;

/** A scrolling form that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: ScreenSlots) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="grow gap-3 px-4 pb-3 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - layout.gap }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
