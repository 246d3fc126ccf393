import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';

import type { Message } from '@/dtos';
import { createBlockAction, createCopyAction, createReportAction } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { storeMessage } from '@/queries/chat/thread-sync';
import { emitDeletion } from '@/realtime/client-events';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

/** Returns the entries of a message's long-press menu; a deleted message has none. */
export function useMessageOptions({ id, chatId, sender, text, deletedForAll }: Message): SheetAction[] {
  const me = useMe();
  const queryClient = useQueryClient();
  const blockMember = useBlockMember();
  if (deletedForAll) return [];

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete for everyone?',
      message: 'Everyone in this chat will see that a message was deleted. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Deleted for everyone',
      action: async () => storeMessage(queryClient, await emitDeletion({ chatId, messageId: id })),
    });

  const options = text ? [createCopyAction(text)] : [];
  if (sender.id === me.id) {
    options.push({ label: 'Delete for everyone', icon: Trash, destructive: true, onPress: confirmDeletion });
  } else {
    options.push(
      createReportAction({ kind: 'message', id, author: sender }),
      createBlockAction(sender, blockMember),
    );
  }
  return options;
}
