import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentCard } from '@/components/content/ContentCard';
import { StoryBackdrop } from '@/components/story/StoryBackdrop';
import { Scrim, Spinner } from '@/components/ui';
import { STORY_DURATION_MS } from '@/constants/story';
import type { Story } from '@/dtos';
import { useIsScreenActive } from '@/hooks/navigation/use-is-screen-active';
import { useStoryProgress } from '@/hooks/story/use-story-progress';
import { useViewStory } from '@/queries/story/use-story-mutations';
import { useDialogStore } from '@/stores/dialog.store';
import { useSheetStore } from '@/stores/sheet.store';
import { computeStoryLayout } from '@/utils/story/story-layout';

import { StoryFooter } from './StoryFooter';
import { StoryHeader } from './StoryHeader';
import { StoryImage, StoryVideo } from './StoryMedia';
import { StoryNotice } from './StoryNotice';
import { StoryTagLink } from './StoryTagLink';
import { StoryTapZones, type TouchState } from './StoryTapZones';
import type { MediaStatus, StoryPageState, StorySequenceState } from './viewer-state';

function useIsScreenCovered(): boolean {
  const isScreenActive = useIsScreenActive();
  const isSheetOpen = useSheetStore((state) => state.openCount > 0);
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return !isScreenActive || isSheetOpen || isDialogOpen;
}

function useRecordView(story: Story, isOnScreen: boolean): void {
  const { mutate: viewStory } = useViewStory();
  const recordView = useEffectEvent(() => !story.seen && viewStory(story));
  useEffect(() => {
    if (isOnScreen) recordView();
  }, [isOnScreen]);
}

interface StorySlideProps {
  story: Story;
  page: StoryPageState;
  sequence: StorySequenceState;
  /** False for the story that only preloads. */
  isCurrent: boolean;
}

/** One story with its tags and controls. Its time runs only while it is loaded and nothing covers it. */
export function StorySlide({ story, page, sequence, isCurrent }: StorySlideProps) {
  const { media, sharedRef } = story;
  const layout = computeStoryLayout(media, page.viewport, useSafeAreaInsets());
  const [mediaStatus, setMediaStatus] = useState<MediaStatus>(media ? 'loading' : 'ready');
  const [touchState, setTouchState] = useState<TouchState>('released');
  const [isReplying, setIsReplying] = useState(false);
  const isCovered = useIsScreenCovered();

  const isVideo = media?.type === 'video';
  const isShown = isCurrent && page.isActive;
  const isPaused = sequence.isPaused || page.isMoving || isCovered || isReplying || touchState !== 'released';
  const progress = useStoryProgress({
    durationMs: media?.durationSec ? media.durationSec * 1000 : STORY_DURATION_MS,
    isShown,
    isRunning: mediaStatus === 'ready' && !isPaused,
    onEnd: isVideo ? undefined : sequence.showNext,
  });
  useRecordView(story, isShown && mediaStatus === 'ready');

  return (
    <View
      aria-hidden={!isCurrent}
      pointerEvents={isCurrent ? 'auto' : 'none'}
      className="absolute inset-0 overflow-hidden bg-picture"
      style={{ opacity: isCurrent ? 1 : 0, zIndex: isCurrent ? 1 : 0 }}
    >
      <StoryBackdrop url={media?.thumbnailUrl ?? sharedRef?.preview?.imageUrl} />
      {media && (
        <StoryImage media={media} author={story.author} layout={layout} onStatusChange={setMediaStatus} />
      )}
      <StoryTapZones
        sequence={sequence}
        isDisabled={page.isMoving}
        isReplying={isReplying}
        onTouchStateChange={setTouchState}
      />
      {isVideo && page.isActive && (
        <StoryVideo
          media={media}
          layout={layout}
          isShown={isShown}
          isPaused={isPaused}
          onStatusChange={setMediaStatus}
          onEnd={sequence.showNext}
        />
      )}
      {isCurrent && touchState !== 'held' && (
        <>
          <Scrim edge="header" className="h-52" />
          <Scrim className="h-36" />
        </>
      )}
      <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
        {sharedRef && (
          <ContentCard card={sharedRef} aspectRatio={1} className="w-3/4 max-w-[340px] rounded-card" />
        )}
        {mediaStatus === 'loading' && isShown && <Spinner size="large" color="on-picture" />}
      </View>
      {mediaStatus === 'error' ? (
        <StoryNotice reason="failed" onAction={sequence.retryStory} />
      ) : (
        story.tags.map((tag) => <StoryTagLink key={tag.targetId} tag={tag} layout={layout} />)
      )}
      {isCurrent && (
        <View
          pointerEvents="box-none"
          className="absolute inset-0 justify-between"
          style={{ opacity: touchState === 'held' ? 0 : 1 }}
        >
          <StoryHeader story={story} sequence={sequence} progress={progress} onClose={page.closeViewer} />
          <StoryFooter story={story} onReplyingChange={setIsReplying} />
        </View>
      )}
    </View>
  );
}
