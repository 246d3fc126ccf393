import {
  captureScreen,
  createBuddy,
  createMember,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  pressButton,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import {
  createBuddyChat,
  getMessageField,
  getMessageList,
  openMessageOptions,
  postMessage,
  typeAndSend,
} from '../support/chat-steps';

test('chat list, threads and group details', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/chats');
  await expect(page.getByText('Balcony club')).toBeVisible();
  await captureScreen(page, 'chats');

  await pressButton(page, /^Aylin/);
  await expect(getMessageList(page).getByText('Saturday at six?')).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await pressButton(page, 'Back');
  await pressButton(page, /^Balcony club/);
  await getMessageField(page).pressSequentially('Ask @n');
  await captureScreen(page, 'chat-group');

  await pressButton(page, 'Chat options');
  await pressButton(page, 'Group details');
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-group-details');

  await pressButton(page, 'Add buddies');
  await captureScreen(page, 'chat-add-members');
});

test('group details with a hidden member', async ({ openApp }) => {
  const admin = await createMember({ displayName: 'Ada' });
  const [listed, blocked] = [await createBuddy(admin, 'Ben'), await createBuddy(admin, 'Cem')];
  const body = { type: 'group' as const, name: 'Seeds', memberIds: [listed.id, blocked.id] };
  const group = await admin.api.post('/chats', { body });
  await admin.api.put('/users/{id}/block', { path: { id: blocked.id } });

  const page = await openApp(admin, `/chats/${group.id}`);
  await pressButton(page, 'Chat options');
  await pressButton(page, 'Group details');
  await expect(page.getByText('Remove 1 hidden member')).toBeVisible();
  await captureScreen(page, 'chat-group-hidden-member');
});

test('message request, new chat and new group', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/chats/requests');
  await expect(page.getByRole('button', { name: /^Emil/ })).toBeVisible();
  await captureScreen(page, 'chat-requests');

  await pressButton(page, /^Emil/);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await captureScreen(page, 'chat-request');

  await page.goto('/chats/new');
  await expect(page.getByText('@aylin', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-new');

  await pressButton(page, /^New group/);
  await page.getByRole('checkbox', { name: /^Aylin/ }).click();
  await captureScreen(page, 'chat-new-group');
});

test('share sheet', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  await page.getByRole('button', { name: 'Share', exact: true }).first().click();
  for (const name of ['Aylin', 'Balcony club', 'Nele']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'share-sheet');

  await page.getByRole('switch', { name: 'My story' }).click();
  await captureScreen(page, 'share-sheet-story');
});

test('waiting message and message options', async ({ openApp }) => {
  const { ada, ben, chatId } = await createBuddyChat();
  await postMessage(ben, chatId, 'The ferry times are at https://example.com/ferries/timetable-winter-2027.');
  await postMessage(ada, chatId, 'Thank you!');
  const page = await openApp(ada, `/chats/${chatId}`);
  await expect(getMessageList(page).getByText('Thank you!')).toBeVisible();
  await goOffline(page);
  await typeAndSend(page, 'Saturday at six?');
  await captureScreen(page, 'chat-offline');

  await openMessageOptions(page, 'Thank you!');
  await captureScreen(page, 'chat-message-options');
});

test('empty, failed and loading chats', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await failRequests(page, '/chats');
  await reloadWithoutCache(page);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'chats-error');

  await stallRequests(page, '/chats');
  await page.goto(`/chats/${member.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');
});

test('empty and failed thread', async ({ openApp }) => {
  const { ada, chatId } = await createBuddyChat();
  const page = await openApp(ada, `/chats/${chatId}`);
  await expect(page.getByText('This is the start of your chat')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await failRequests(page, '/chats');
  await reloadWithoutCache(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'chat-error');
});

test('share sheet without chats', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await page.getByRole('button', { name: 'Share', exact: true }).first().click();
  await expect(page.getByText('Your buddies will show up here.')).toBeVisible();
  await captureScreen(page, 'share-sheet-empty');
});
