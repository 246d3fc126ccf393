import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { layout } from '@/theme';

import { Screen } from './Screen';
import type { ScreenSlots } from './screen-slots';
import { ScreenFooter } from './ScreenFooter';

/** A screen for a list with an input bar under it; the list shrinks when the keyboard opens. */
export function KeyboardScreen({ header, footer, children }: ScreenSlots) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={layout.gap - bottomInset}
      style={{ flex: 1 }}
    >
      <Screen>
        {header}
        <View className="flex-1">{children}</View>
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </Screen>
    </KeyboardAvoidingView>
  );
}
