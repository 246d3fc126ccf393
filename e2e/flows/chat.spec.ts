import { createBuddy, createMember, expect, goOffline, goOnline, pressButton, test } from '../support';
import {
  createBuddyChat,
  getMessageField,
  getMessageList,
  openMessageOptions,
  postMessage,
  typeAndSend,
} from '../support/chat-steps';

test('a message deleted for everyone reads "Message deleted" for its recipient', async ({ openApp }) => {
  const { ada, ben, chatId } = await createBuddyChat();
  const [adaPage, benPage] = await Promise.all(
    [ada, ben].map((member) => openApp(member, `/chats/${chatId}`)),
  );
  await typeAndSend(adaPage, 'Meet me at the jetty');
  await expect(getMessageList(benPage).getByText('Meet me at the jetty')).toBeVisible();
  await expect(adaPage.getByText(/^Seen /)).toBeVisible();

  await openMessageOptions(adaPage, 'Meet me at the jetty');
  await pressButton(adaPage, 'Delete for everyone');
  await pressButton(adaPage, 'Delete');

  await expect(getMessageList(benPage).getByText('Message deleted')).toBeVisible();
  await expect(benPage.getByText('Meet me at the jetty')).toHaveCount(0);
  await expect
    .poll(() => benPage.evaluate(() => JSON.stringify(localStorage).includes('Meet me at the jetty')))
    .toBe(false);
});

test('messages written offline survive a restart and arrive once, in order', async ({ openApp }) => {
  const { ada, ben, chatId } = await createBuddyChat();
  const [adaPage, benPage] = await Promise.all(
    [ada, ben].map((member) => openApp(member, `/chats/${chatId}`)),
  );
  const texts = ['Note 1', 'Note 2', 'Note 3'];
  await expect(getMessageList(adaPage)).toBeVisible();
  await goOffline(adaPage);
  for (const text of texts) await typeAndSend(adaPage, text);
  await adaPage.reload();
  await expect(adaPage.getByText('Waiting', { exact: true })).toHaveCount(texts.length);

  await goOnline(adaPage);

  await expect(getMessageList(benPage).getByText(/^Note \d$/)).toHaveCount(texts.length);
  await expect(adaPage.getByText('Waiting', { exact: true })).toHaveCount(0);
  const { items } = await ben.api.get('/chats/{id}/messages', { path: { id: chatId } });
  expect(items.map((message) => message.text).reverse()).toEqual(texts);
});

test('a new group reaches its members and counts who has seen a message', async ({ openApp }) => {
  const ada = await createMember({ displayName: 'Ada' });
  const [ben] = await Promise.all([createBuddy(ada, 'Ben'), createBuddy(ada, 'Cleo')]);
  const [adaPage, benPage] = await Promise.all([ada, ben].map((member) => openApp(member, '/chats')));

  await pressButton(adaPage, 'New chat');
  await pressButton(adaPage, /^New group/);
  await adaPage.getByRole('textbox', { name: 'Group name' }).fill('Balcony club');
  await adaPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await adaPage.getByRole('checkbox', { name: /^Cleo/ }).click();
  await pressButton(adaPage, 'Create group');
  await typeAndSend(adaPage, 'Frost tonight');
  await pressButton(benPage, /^Balcony club, 1 new, Ada: Frost tonight/);

  await expect(adaPage.getByText('Seen by 1')).toBeVisible();
  await getMessageField(benPage).fill('Thanks');
  await expect(adaPage.getByText('Ben is typing…').filter({ visible: true })).toBeVisible();
});

test('a hello after a follow arrives as a request, which is seen only once accepted', async ({ openApp }) => {
  const [ada, ben] = await Promise.all(['Ada', 'Ben'].map((displayName) => createMember({ displayName })));
  const [adaPage, benPage] = await Promise.all([
    openApp(ada, `/people/${ben.handle}`),
    openApp(ben, '/chats'),
  ]);
  await pressButton(adaPage, 'Follow');
  await pressButton(adaPage, 'Say hello');
  await expect(getMessageField(adaPage)).toHaveValue('Hello Ben! Nice to meet you.');
  await typeAndSend(adaPage, 'Hello Ben! I love your basil.');

  await pressButton(benPage, '1 message request');
  await pressButton(benPage, /^Ada, /);
  await expect(getMessageList(benPage).getByText('Hello Ben! I love your basil.')).toBeVisible();
  await expect(adaPage.getByText(/^Sent /)).toBeVisible();
  await pressButton(benPage, 'Accept');

  await expect(adaPage.getByText(/^Seen /)).toBeVisible();
});

test('older messages load above the visible ones without moving them', async ({ openApp }) => {
  const { ada, ben, chatId } = await createBuddyChat();
  for (let index = 1; index <= 60; index++) await postMessage(ben, chatId, `Line ${index}`);
  const page = await openApp(ada, `/chats/${chatId}`);
  const getLine = (index: number) => getMessageList(page).getByText(`Line ${index}`, { exact: true });
  await expect(getLine(60)).toBeInViewport();
  await page.route(/\/messages\?cursor=/, async (route) => {
    await expect(getLine(21)).toBeInViewport();
    await route.continue();
  });

  await getLine(60).hover();
  await page.mouse.wheel(0, -10_000);

  await expect(getLine(20)).toBeAttached();
  await expect(getLine(21)).toBeInViewport();
  await page.mouse.wheel(0, -10_000);
  await expect(getLine(1)).toBeInViewport();
});

test('when the admin leaves a group, the next member takes over and can rename it', async ({ openApp }) => {
  const ada = await createMember({ displayName: 'Ada' });
  const ben = await createBuddy(ada, 'Ben');
  const group = await ada.api.post('/chats', { body: { type: 'group', name: 'Seeds', memberIds: [ben.id] } });
  const [adaPage, benPage] = await Promise.all(
    [ada, ben].map((member) => openApp(member, `/chats/${group.id}`)),
  );
  for (const page of [adaPage, benPage]) await pressButton(page, /^Seeds/);

  await pressButton(adaPage, 'Leave group');
  await pressButton(adaPage, 'Leave');
  await pressButton(benPage, 'Rename');
  await benPage.getByRole('textbox', { name: 'Group name' }).fill('Sprouts');
  await pressButton(benPage, 'Save');

  await expect(adaPage.getByText('No chats yet')).toBeVisible();
  await expect(benPage.getByRole('heading', { name: 'Sprouts' })).toBeVisible();
});
