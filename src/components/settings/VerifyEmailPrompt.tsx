import MailCheck from 'lucide-react-native/icons/mail-check';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { dismissEmailPrompt, useEmailPromptStore } from '@/stores/email-prompt.store';
import { useMe } from '@/stores/session.store';
import { mergeClasses } from '@/theme';

/** Invites the member to verify their address, until they do or dismiss it. */
export function VerifyEmailPrompt({ className }: { className?: string }) {
  const navigation = useAppNavigation();
  const { email, emailVerified } = useMe();
  const isDismissed = useEmailPromptStore((state) => state.isDismissed);

  if (!email || emailVerified || isDismissed) return null;
  return (
    <View className={mergeClasses('flex-row items-center rounded-field bg-primary-soft pr-1', className)}>
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-70"
        onPress={() => navigation.navigate('VerifyEmail')}
      >
        <Icon icon={MailCheck} size={20} color="primary" />
        <View className="flex-1">
          <Text variant="smallStrong">Verify your email</Text>
          <Text variant="small" color="foreground-muted">
            So you’re never locked out.
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label="Dismiss email reminder"
        variant="plain"
        color="foreground-muted"
        compact
        onPress={dismissEmailPrompt}
      />
    </View>
  );
}
