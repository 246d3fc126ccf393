import { act, fireEvent, screen } from '@testing-library/react-native';

import { PostScreen } from '@/screens/post/PostScreen';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildComment, buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

const getCommentField = () => screen.getByLabelText('Add a comment…');

async function renderPostWithComment({ isOwnPost = false } = {}) {
  const post = buildPost();
  mockApi.get('/posts/{id}', post);
  mockApi.get('/posts/{id}/comments', buildPage([buildComment(post)]));
  const user = buildMe(isOwnPost ? { id: post.author.id } : {});
  await renderScreen(<PostScreen route={{ params: { postId: post.id } }} />, { user });
  await screen.findByText('Looks healthy');
}

it('says that a deleted or hidden post is not available', async () => {
  mockApi.get('/posts/{id}', createRefusal(404));

  await renderScreen(<PostScreen route={{ params: { postId: 'missing' } }} />);

  expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
});

it('puts the handle before the draft on reply', async () => {
  await renderPostWithComment();
  fireEvent.changeText(getCommentField(), 'Thanks!');

  await pressButton('Reply to Aylin Demir');

  expect(getCommentField()).toHaveDisplayValue('@aylin Thanks!');
});

it('keeps text that is typed while the previous comment is being stored', async () => {
  await renderPostWithComment();
  const queuedItemId = createDeferred<string>();
  jest.spyOn(getAccountServices().outbox, 'enqueue').mockReturnValue(queuedItemId.promise);
  fireEvent.changeText(getCommentField(), 'Lovely');
  await pressButton('Send comment');

  fireEvent.changeText(getCommentField(), 'LovelyAlso');
  await act(async () => queuedItemId.resolve('item-1'));

  expect(getCommentField()).toHaveDisplayValue('Also');
});

it('accepts a comment of 1,000 joined emoji', async () => {
  await renderPostWithComment();

  fireEvent.changeText(getCommentField(), '🧑‍🍳'.repeat(1000));

  expect(screen.getByRole('button', { name: 'Send comment' })).toBeEnabled();
});

it('refuses a comment of 1,001 characters', async () => {
  await renderPostWithComment();

  fireEvent.changeText(getCommentField(), 'a'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('retries a refused comment with the same client id', async () => {
  await renderPostWithComment();
  const createComment = mockApi.post('/posts/{id}/comments', createRefusal(403));
  fireEvent.changeText(getCommentField(), 'Lovely');
  await pressButton('Send comment');

  await pressButton('Retry');
  await screen.findByText('Not sent');

  const [[firstRequest], [secondRequest]] = createComment.mock.calls;
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('lets the author of the post delete the comment of another member', async () => {
  await renderPostWithComment({ isOwnPost: true });
  mockApi.delete('/comments/{id}', undefined);

  await pressButton('Comment options');
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});

it('offers no deletion to a member who wrote neither the post nor the comment', async () => {
  await renderPostWithComment();

  await pressButton('Comment options');
  await screen.findByText('Copy text');

  expect(screen.queryByText('Delete comment')).not.toBeOnTheScreen();
});
