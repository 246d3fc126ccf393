import { reportError } from '@/adapters/report-error';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { confirm } from '@/stores/dialog.store';
import { getPostDraft, hasDraftContent, updatePostDraft } from '@/stores/post-draft.store';

import { useAppNavigation } from './use-app-navigation';

function confirmDraftReplacement(): Promise<boolean> {
  return confirm({
    title: 'Replace your draft?',
    message: 'You have another post in progress. Editing this one discards it.',
    confirmLabel: 'Replace draft',
    destructive: true,
  });
}

/** Returns what a member can do with a post that is still in the outbox. */
export function usePendingPostActions({ id, payload }: OutboxItem<'post'>) {
  const outbox = useOutbox();
  const navigation = useAppNavigation();

  async function editPost() {
    const currentDraft = getPostDraft();
    if (hasDraftContent(currentDraft) && !(await confirmDraftReplacement())) return;
    updatePostDraft(payload);
    navigation.navigate('NewPost');
    await outbox.remove(id).catch(reportError);
    // After a double tap, the replaced draft is this post itself.
    await deleteDraftMedia(currentDraft.media.filter((media) => !payload.media.includes(media)));
  }

  async function discardPost() {
    const isConfirmed = await confirm({
      title: 'Discard this post?',
      message: 'It won’t be shared, and its caption will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) await outbox.discard(id).catch(reportError);
  }

  return { retryPost: () => outbox.retry(id), editPost, discardPost };
}
