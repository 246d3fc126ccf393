import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { buildMe } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/user-actions';

it('leaves the screen of a post that the member deletes', async () => {
  const post = buildPost();
  mockApi.get('/posts/{id}', post);
  mockApi.delete('/posts/{id}', undefined);
  await renderApp({ user: buildMe({ id: post.author.id }) });
  const routes = [{ name: 'Notifications' }, { name: 'Post', params: { postId: post.id } }];
  await act(async () => navigationRef.resetRoot({ routes }));

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications'));
});
