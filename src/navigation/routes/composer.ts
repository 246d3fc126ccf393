import { EditPostScreen } from '@/screens/composer/EditPostScreen';
import { NewPostScreen } from '@/screens/composer/NewPostScreen';

import { modalOptions } from '../screen-options';

/** The routes for writing posts. */
export const composerRoutes = {
  NewPost: { screen: NewPostScreen, linking: 'new-post', options: modalOptions },
  EditPost: { screen: EditPostScreen, linking: 'posts/:postId/edit', options: modalOptions },
};
