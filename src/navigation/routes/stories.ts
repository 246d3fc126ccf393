import { MemberStoriesScreen } from '@/screens/story/MemberStoriesScreen';
import { NewStoryScreen } from '@/screens/story/NewStoryScreen';
import { StoryArchiveScreen } from '@/screens/story/StoryArchiveScreen';
import { StoryScreen } from '@/screens/story/StoryScreen';

import { modalOptions, viewerOptions } from '../screen-options';

// The system's back swipe would take the swipe to the previous author.
const storyViewerOptions = { ...viewerOptions, gestureEnabled: false };

/** The routes for making and watching stories. */
export const storyRoutes = {
  NewStory: { screen: NewStoryScreen, linking: 'new-story', options: modalOptions },
  MemberStories: { screen: MemberStoriesScreen, options: storyViewerOptions },
  Story: { screen: StoryScreen, linking: 'stories/:storyId', options: storyViewerOptions },
  StoryArchive: { screen: StoryArchiveScreen, linking: 'story-archive' },
};
