import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { BuddyPicker } from '@/components/chat/BuddyPicker';
import { KeyboardScreen, ScreenHeader } from '@/components/containers';
import { FormTextField, Tag } from '@/components/ui';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUP_NAME_CHARACTERS } from '@/constants/chat';
import type { UserSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { useSelection } from '@/hooks/use-selection';
import { UserFacingError } from '@/services/api-error';
import { createGroup } from '@/services/chat.service';
import { groupNameSchema } from '@/utils/chat/group-schema';

const MAX_BUDDY_COUNT = MAX_GROUP_MEMBER_COUNT - 1;

/** Creates a group from a name and some buddies. */
export function NewGroupScreen() {
  const navigation = useAppNavigation();
  const [clientId] = useState(randomUUID);
  const selection = useSelection<UserSummary>(MAX_BUDDY_COUNT);
  const memberIds = selection.items.map(({ id }) => id);
  const request = useRequestForm({
    schema: groupNameSchema,
    defaultValues: { name: '' },
    onSubmit: submitGroup,
  });
  const { allowLeave } = useDiscardGuard(request.hasUnsentInput || memberIds.length > 0);

  async function submitGroup({ name }: { name: string }): Promise<void> {
    if (memberIds.length === 0) throw new UserFacingError('Choose at least one buddy.');
    const group = await createGroup({ clientId, name, memberIds });
    allowLeave();
    navigation.replace('Chat', { chatId: group.id });
  }

  return (
    <KeyboardScreen
      header={
        <ScreenHeader
          title="New group"
          actions={<Tag label={`${memberIds.length + 1} of ${MAX_GROUP_MEMBER_COUNT}`} />}
        />
      }
      footer={<SubmitButton label="Create group" request={request} />}
    >
      <BuddyPicker selection={selection}>
        <FormTextField
          control={request.form.control}
          name="name"
          label="Group name"
          placeholder="Sunday walkers"
          characterLimit={MAX_GROUP_NAME_CHARACTERS}
          enterKeyHint="done"
        />
      </BuddyPicker>
    </KeyboardScreen>
  );
}
