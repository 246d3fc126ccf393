import { HashtagScreen } from '@/screens/post/HashtagScreen';
import { PostLikersScreen } from '@/screens/post/PostLikersScreen';
import { PostScreen } from '@/screens/post/PostScreen';
import { PostViewerScreen } from '@/screens/post/PostViewerScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import { viewerOptions } from '../screen-options';

/** The routes for reading posts. */
export const feedRoutes = {
  Post: { screen: PostScreen, linking: 'posts/:postId' },
  PostLikers: { screen: PostLikersScreen, linking: 'posts/:postId/likes' },
  PostViewer: { screen: PostViewerScreen, options: viewerOptions },
  Hashtag: { screen: HashtagScreen, linking: 'hashtags/:tag' },
  Profile: { screen: ProfileScreen, linking: 'people/:handle' },
};
