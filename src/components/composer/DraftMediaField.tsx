import { Pressable, View } from 'react-native';

import type { MediaSource } from '@/adapters/media-picker';
import { Notice, Spinner, Text } from '@/components/ui';
import { MAX_POST_MEDIA_COUNT } from '@/constants/composer';
import { createMediaSourceActions } from '@/hooks/media/use-media-picker';
import { useAnnouncement } from '@/hooks/use-announcement';
import { showActionSheet } from '@/stores/action-sheet.store';
import type { DraftMedia } from '@/utils/media/draft-media';

import { DraftMediaRow } from './DraftMediaRow';
import { MediaPrompt } from './MediaPrompt';
import { MediaRowSkeleton } from './MediaRowSkeleton';

interface DraftMediaFieldProps {
  items: DraftMedia[];
  isPreparing: boolean;
  error?: string;
  onChange: (items: DraftMedia[]) => void;
  onAdd: (source: MediaSource) => void;
}

/** The photos and videos of a new post, with their count and the ways to add more. */
export function DraftMediaField({ items, isPreparing, error, onChange, onAdd }: DraftMediaFieldProps) {
  const isEmpty = items.length === 0;
  const status = isPreparing ? 'Getting your files ready…' : `${items.length} of ${MAX_POST_MEDIA_COUNT}`;
  const showsPrompt = isEmpty && !isPreparing;
  useAnnouncement(showsPrompt ? undefined : status);

  function showSources() {
    showActionSheet({
      title: 'Add to your post',
      actions: createMediaSourceActions(['image', 'video'], onAdd),
    });
  }

  return (
    <>
      {showsPrompt ? (
        <MediaPrompt onSelect={onAdd} />
      ) : (
        <View className="-mx-4 -mb-3">
          {isEmpty ? <MediaRowSkeleton /> : <DraftMediaRow items={items} onChange={onChange} />}
          <View className="-mt-1.5 min-h-11 flex-row items-center gap-2 px-4">
            {isPreparing && <Spinner />}
            <Text variant="small" color="foreground-muted" className="flex-1 py-2">
              {status}
              {!isPreparing && items.length > 1 && ' · Hold to reorder'}
            </Text>
            {!isPreparing && items.length < MAX_POST_MEDIA_COUNT && (
              <Pressable
                role="button"
                onPress={showSources}
                className="min-h-11 justify-center active:opacity-70"
              >
                <Text variant="smallStrong" color="primary">
                  Add more
                </Text>
              </Pressable>
            )}
          </View>
        </View>
      )}
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}
