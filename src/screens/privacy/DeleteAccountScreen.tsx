import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Checkbox, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { deleteAccount } from '@/services/account.service';
import { confirm } from '@/stores/dialog.store';
import { getMe, useMe } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';

const schema = z.object({
  isAcknowledged: z.boolean().refine((isChecked): boolean => isChecked, 'Tick the box to go on.'),
});

async function confirmDeletion(): Promise<void> {
  const { handle } = getMe();
  const isConfirmed = await confirm({
    title: `Delete ${handle ? `@${handle}` : 'your account'}?`,
    message: 'Not even our staff can bring it back.',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    destructive: true,
  });
  if (!isConfirmed) return;
  await deleteAccount();
  showToast('Your account is deleted. Take care.');
}

/** Says what a deletion erases and what it leaves, and deletes the account after two confirmations. */
export function DeleteAccountScreen() {
  const navigation = useAppNavigation();
  const { role } = useMe();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { isAcknowledged: false },
    onSubmit: confirmDeletion,
  });

  return (
    <ScrollScreen header={<ScreenHeader title="Delete account" />}>
      <Text color="foreground-muted">
        Your account disappears at once and you’re signed out everywhere. We erase it within 30 days, usually
        in minutes.
      </Text>
      {role === 'moderator' && (
        <Notice
          tone="accent"
          icon={ShieldCheck}
          message="If you’re the only moderator, give someone else the role first. Otherwise nobody reads reports."
        />
      )}
      <Notice
        tone="primary"
        icon={Download}
        message="Want a copy first?"
        action={{ label: 'Get my data', onPress: () => navigation.navigate('DownloadData') }}
      />
      <RowGroup title="What goes">
        <ListRow icon={UserRound} title="Your profile, buddies and XP" />
        <ListRow icon={Images} title="Posts, stories and comments" />
        <ListRow icon={MessageCircle} title="Your messages and direct chats" />
        <ListRow icon={NotebookPen} title="Your journal" />
      </RowGroup>
      <RowGroup title="What stays">
        <ListRow icon={BookOpen} title="Published work and public spots" subtitle="Without your name" />
        <ListRow icon={Flag} title="Anything that was reported" subtitle="Until 30 days after staff decide" />
      </RowGroup>
      {/* Not a fixed footer, so that a small screen scrolls past the consequences first. */}
      <View className="mt-auto gap-2">
        <Controller
          control={form.control}
          name="isAcknowledged"
          render={({ field, fieldState }) => (
            <Checkbox
              label="I know this can’t be undone"
              checked={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SubmitButton variant="danger" label="Delete my account" request={request} />
      </View>
    </ScrollScreen>
  );
}
