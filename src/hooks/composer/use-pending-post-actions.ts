import { reportError } from '@/adapters/report-error';
import { useDiscardOutboxItem } from '@/hooks/outbox/use-discard-outbox-item';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { confirm } from '@/stores/dialog.store';
import { getPostDraft, hasDraftContent, updatePostDraft } from '@/stores/post-draft.store';

function confirmDraftReplacement(): Promise<boolean> {
  return confirm({
    title: 'Replace your draft?',
    message: 'You have another post in progress. Editing this one discards it.',
    confirmLabel: 'Replace draft',
    destructive: true,
  });
}

/** Returns what a member can do with a post that is still in the outbox. */
export function usePendingPostActions(item: OutboxItem<'post'>) {
  const { id, payload } = item;
  const discardItem = useDiscardOutboxItem();
  const outbox = useOutbox();
  const navigation = useAppNavigation();

  async function editPost() {
    const currentDraft = getPostDraft();
    if (hasDraftContent(currentDraft) && !(await confirmDraftReplacement())) return;
    updatePostDraft({ spot: undefined, ...payload });
    navigation.navigate('NewPost');
    await outbox.remove(id).catch(reportError);
    // After a double tap, the replaced draft is this post itself.
    await deleteDraftMedia(currentDraft.media.filter((media) => !payload.media.includes(media)));
  }

  return { retryPost: () => outbox.retry(id), editPost, discardPost: () => discardItem(item) };
}
