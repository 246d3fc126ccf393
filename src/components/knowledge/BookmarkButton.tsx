import { selectionAsync } from 'expo-haptics';
import Bookmark from 'lucide-react-native/icons/bookmark';

import { IconButton } from '@/components/ui';
import { useOutbox, useQueuedChange } from '@/outbox/use-outbox';
import { showErrorToast } from '@/services/error-toast';
import { showToast } from '@/stores/toast.store';
import type { WorkListing } from '@/utils/knowledge/work-listing';

export interface BookmarkButtonProps {
  work: WorkListing;
  /** The server's state; a queued change takes precedence. */
  bookmarked: boolean;
  variant: 'overlay' | 'muted' | 'plain';
}

/** Adds or removes a bookmark through the outbox. */
export function BookmarkButton({ work, bookmarked, variant }: BookmarkButtonProps) {
  const outbox = useOutbox();
  const queuedChange = useQueuedChange('bookmark', (change) => change.work.id === work.id);
  const isBookmarked = queuedChange?.bookmarked ?? bookmarked;

  function addBookmark() {
    void selectionAsync();
    outbox
      .enqueue('bookmark', { work, bookmarked: true })
      .then(() => showToast('Saved. You can read it offline.', { tone: 'success' }), showErrorToast);
  }

  function removeBookmark() {
    const action = { label: 'Undo', onPress: addBookmark };
    outbox
      .enqueue('bookmark', { work, bookmarked: false })
      .then(() => showToast('Removed from Saved.', { action }), showErrorToast);
  }

  return (
    <IconButton
      icon={Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      variant={variant}
      color={isBookmarked && variant !== 'overlay' ? 'primary' : undefined}
      filled={isBookmarked}
      onPress={isBookmarked ? removeBookmark : addBookmark}
    />
  );
}
