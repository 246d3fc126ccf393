import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { postKeys } from '@/queries/post/post-keys';
import { EditPostScreen } from '@/screens/composer/EditPostScreen';
import { buildMe, buildUserSummary } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';

const me = buildMe();
const post = buildPost({ caption: 'Week five', author: buildUserSummary({ id: me.id }) });

async function saveCaption(caption: string) {
  mockApi.get('/posts/{id}', post);
  await renderScreen(<EditPostScreen route={{ params: { postId: post.id } }} />, { user: me });
  await fireEventAsync.changeText(await screen.findByLabelText('Caption'), caption);
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));
}

describe('EditPostScreen', () => {
  it('updates the cached post and closes after a save', async () => {
    mockApi.patch('/posts/{id}', ({ body }) => ({ ...post, caption: body.caption ?? '' }));

    await saveCaption('Week six');

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
    expect(getAccountServices().queryClient.getQueryData(postKeys.detail(post.id))).toMatchObject({
      caption: 'Week six',
    });
  });

  it('shows the post of another member instead of the form', async () => {
    const otherPost = buildPost();
    mockApi.get('/posts/{id}', otherPost);

    await renderScreen(<EditPostScreen route={{ params: { postId: otherPost.id } }} />);

    expect(await screen.findByText('Comments')).toBeOnTheScreen();
  });

  it('keeps a refused caption and shows the reason beside it', async () => {
    mockApi.patch(
      '/posts/{id}',
      createRefusal(422, { fields: { caption: 'Offers to sell aren’t allowed.' } }),
    );

    await saveCaption('For sale');

    expect(await screen.findByText('Offers to sell aren’t allowed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveTextContent('For sale');
  });
});
