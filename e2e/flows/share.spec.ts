import { createBuddy, createMember, createPost, expect, expectToast, pressButton, test } from '../support';
import { createBuddyChat, createDirectChat, getMessageList, postMessage } from '../support/chat-steps';
import { createStory, getRailTile, openPausedStory } from '../support/stories';

test('a post shared to ten chats reaches all ten, and an eleventh cannot be selected', async ({
  openApp,
}) => {
  const ada = await createMember({ displayName: 'Ada' });
  const post = await createPost(ada);
  const buddies = await Promise.all(
    Array.from({ length: 11 }, (_, index) => createBuddy(ada, `Buddy ${index + 1}`)),
  );
  // The first buddy has no chat yet, so the share has to open it.
  await Promise.all(
    buddies.slice(1).map(async (buddy) => postMessage(buddy, await createDirectChat(buddy, ada), 'Hi')),
  );
  const recipients = buddies.slice(0, 10);
  const [adaPage, buddyPage] = await Promise.all([
    openApp(ada, `/posts/${post.id}`),
    openApp(buddies[0], '/chats'),
  ]);

  await pressButton(adaPage, 'Share');
  for (const { displayName } of recipients)
    await adaPage.getByRole('checkbox', { name: displayName, exact: true }).click();
  await expect(adaPage.getByRole('checkbox', { name: 'Buddy 11' })).toBeDisabled();
  await pressButton(adaPage, 'Send to 10 chats');

  await pressButton(buddyPage, /^Ada, 1 new, Shared a post/);
  await getMessageList(buddyPage).getByRole('button', { name: post.caption }).click();
  await expect(buddyPage).toHaveURL(new RegExp(`/posts/${post.id}`));
  const chatPages = await Promise.all(buddies.map((buddy) => buddy.api.get('/chats')));
  expect(chatPages.map(({ items }) => items[0].lastMessage?.card?.id)).toEqual([
    ...recipients.map(() => post.id),
    undefined,
  ]);
});

test('a post shared to the own story shows a buddy its card', async ({ openApp }) => {
  const { ada, ben } = await createBuddyChat();
  const post = await createPost(ada);
  const adaPage = await openApp(ada, `/posts/${post.id}`);

  await pressButton(adaPage, 'Share');
  await adaPage.getByRole('switch', { name: 'My story' }).click();
  await expect(adaPage.getByRole('button', { name: /Who can see this.*All members/ })).toBeVisible();
  await pressButton(adaPage, 'Send to your story');
  await expectToast(adaPage, 'Added to your story.');

  const benPage = await openApp(ben);
  await pressButton(benPage, `Story by @${ada.handle}, new`);
  await expect(benPage.getByRole('button', { name: post.caption })).toBeVisible();
});

test('a reply to a story lands in the chat with its author', async ({ openApp }) => {
  const { ada, ben } = await createBuddyChat();
  await createStory(ada);
  const [adaPage, benPage] = await Promise.all([openApp(ada, '/chats'), openApp(ben)]);

  await openPausedStory(benPage, () => getRailTile(benPage, ada.handle).click());
  await benPage.getByRole('textbox', { name: 'Reply to Ada' }).fill('Is that lavender?');
  await pressButton(benPage, 'Send reply');

  await pressButton(adaPage, /^Ben, 1 new, Is that lavender\?/);
  await expect(getMessageList(adaPage).getByText('Replied to a story')).toBeVisible();
  await expect(getMessageList(adaPage).getByRole('button', { name: /^Story/ })).toBeVisible();
});
