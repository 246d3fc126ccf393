import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { hideToast, useToastStore } from '@/stores/toast.store';
import { durations, layout, mergeClasses, shadows } from '@/theme';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;

/** Renders the toast of `showToast` at the top, where neither keyboard nor tab bar covers it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const top = useSafeAreaInsets().top + layout.gap / 2;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const { message, tone, action } = toast;
  const isError = tone === 'error';
  const contentColor = isError ? 'on-danger' : 'background';

  return (
    <Animated.View
      entering={FadeInUp.duration(durations.standard)}
      exiting={FadeOut.duration(durations.fast)}
      style={{
        position: 'absolute',
        top,
        alignSelf: 'center',
        maxWidth: '92%',
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className={mergeClasses(
          'flex-row items-center gap-2.5 rounded-3xl px-4 py-3.5',
          isError ? 'bg-danger' : 'bg-foreground',
        )}
        style={shadows.floating}
      >
        {tone && <Icon icon={isError ? CircleAlert : CircleCheck} size={20} color={contentColor} />}
        <Text variant="smallStrong" color={contentColor} className="shrink">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="-my-3.5 min-h-11 min-w-11 items-center justify-center active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="smallStrong" color={contentColor} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
