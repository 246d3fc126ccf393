import { useState } from 'react';

import type { Story } from '@/dtos';

import { StorySlide } from './StorySlide';
import type { StoryPageState } from './viewer-state';

interface StorySequenceProps {
  stories: Story[];
  page: StoryPageState;
  /** Fetches the stories again, which renews their signed URLs. */
  onReload: () => Promise<unknown>;
}

/** Plays `stories` from the first unseen one, with the next one mounted invisibly so that it preloads. */
export function StorySequence({ stories, page, onReload }: StorySequenceProps) {
  const createSelection = (index: number) => ({ index, storyId: stories[index].id });
  const [selection, setSelection] = useState(() =>
    createSelection(
      Math.max(
        stories.findIndex((story) => !story.seen),
        0,
      ),
    ),
  );
  const [restartCount, setRestartCount] = useState(0);
  const [isPaused, setIsPaused] = useState(false);

  // The id keeps the story when an earlier one expires; the index selects its successor when it is deleted.
  const selectedIndex = stories.findIndex((story) => story.id === selection.storyId);
  const storyIndex = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, stories.length - 1);

  function restartStory() {
    setRestartCount((count) => count + 1);
  }

  function showNext() {
    if (storyIndex < stories.length - 1) setSelection(createSelection(storyIndex + 1));
    else page.showNextPage();
  }

  function showPrevious() {
    if (storyIndex > 0) setSelection(createSelection(storyIndex - 1));
    else if (page.showPreviousPage) page.showPreviousPage();
    else restartStory();
  }

  return stories.slice(storyIndex, storyIndex + (page.isActive ? 2 : 1)).map((story, offset) => (
    <StorySlide
      key={`${story.id}:${restartCount}`}
      story={story}
      page={page}
      isCurrent={offset === 0}
      sequence={{
        storyIndex,
        storyCount: stories.length,
        isPaused,
        togglePause: () => setIsPaused(!isPaused),
        showNext,
        showPrevious,
        retryStory: () => void onReload().then(restartStory),
      }}
    />
  ));
}
