import {
  captureScreen,
  connectBuddies,
  createMember,
  createPost,
  createUniqueName,
  expect,
  STATIC_FILE_PATH,
  test,
} from '../support';
import { createDirectChat, postMessage } from '../support/chat-steps';
import { createComment } from '../support/posts';
import { createStory } from '../support/stories';

const LONG_NAME = 'Maximiliane von Hohenberg-Schwarzenfels zu Lindau';
const LONG_WORD = 'Balkonkastenbewässerungsanlagenwartungsprotokoll';
const LONG_TEXT = `My ${LONG_WORD} for this summer, with everything I learned about soil, light and water.`;

function createLongNamedMember() {
  return createMember({ displayName: LONG_NAME, handle: createUniqueName('maximiliane'), bio: LONG_TEXT });
}

test('long names and captions', async ({ openApp }) => {
  test.slow();
  const [reader, author] = await Promise.all([createLongNamedMember(), createLongNamedMember()]);
  await connectBuddies(reader, author);
  const post = await createPost(author, { caption: `${LONG_TEXT} `.repeat(4), audience: 'buddies' });
  await createComment(reader, post, LONG_TEXT);
  await createStory(author);

  const chatId = await createDirectChat(author, reader);
  await postMessage(author, chatId, LONG_TEXT);
  const paths = {
    post: `/posts/${post.id}`,
    profile: `/people/${author.handle}`,
    'own-profile': '/profile',
    notifications: '/notifications',
    buddies: '/buddies',
    chat: `/chats/${chatId}`,
    chats: '/chats',
  };

  const page = await openApp(reader, STATIC_FILE_PATH);
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await expect(page.getByText(LONG_NAME).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, `long-${name}`);
  }
});
