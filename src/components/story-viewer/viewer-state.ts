import type { Size } from '@/utils/media/zoom';

/** What the pager tells the page of one author. */
export interface StoryPageState {
  viewport: Size;
  isActive: boolean;
  /** True from the start of a swipe until the pages have settled. */
  isMoving: boolean;
  /** Closes the viewer after the last page. */
  showNextPage: () => void;
  /** Undefined on the first page. */
  showPreviousPage?: () => void;
  closeViewer: () => void;
}

/** How far a story's photo or video has loaded. */
export type MediaStatus = 'loading' | 'ready' | 'error';

/** What the sequence of one author's stories tells its current story. */
export interface StorySequenceState {
  storyIndex: number;
  storyCount: number;
  /** Whether the member has pressed the pause button. */
  isPaused: boolean;
  togglePause: () => void;
  showNext: () => void;
  showPrevious: () => void;
  retryStory: () => void;
}
