import { waitFor } from '@testing-library/react-native';

import { postHandler } from '@/outbox/handlers/post';
import { Outbox } from '@/outbox/outbox';
import { createQueryClient } from '@/queries/query-client';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { getMe } from '@/stores/session.store';
import type { DraftMedia } from '@/utils/media/draft-media';
import { buildMedia } from '@tests/support/fixtures';
import { countStoredFiles, storeDraftMedia } from '@tests/support/media';
import { createNetworkFailure, createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { signInTestUser } from '@tests/support/session';

jest.mock('@/stores/toast.store');

function mockServer() {
  let uploadCount = 0;
  return {
    uploadRequests: mockApi.post('/media', () => buildMedia({ key: `key-${++uploadCount}` })),
    postRequests: mockApi.post('/posts', buildPost()),
  };
}

async function startOutbox() {
  const outbox = new Outbox({
    accountId: getMe().id,
    queryClient: createQueryClient(),
    handlers: { post: postHandler },
  });
  await outbox.restore();
  const stopOutbox = outbox.start();
  const waitForAttempt = () => waitFor(() => expect(outbox.getItems()[0]?.status).not.toBe('sending'));

  async function sendPost(media: DraftMedia[]): Promise<string> {
    const itemId = await outbox.enqueue('post', { media, caption: 'Week five', audience: 'buddies' });
    await waitForAttempt();
    return itemId;
  }

  await waitForAttempt();
  return { outbox, stopOutbox, sendPost, waitForAttempt };
}

beforeEach(() => signInTestUser());

describe('postHandler', () => {
  it('publishes the media in order, with alt texts and posters', async () => {
    const { postRequests } = mockServer();
    const { sendPost } = await startOutbox();
    const photo = { ...(await storeDraftMedia()), altText: 'A seedling' };

    const clientId = await sendPost([photo, await storeDraftMedia('video')]);

    expect(postRequests.mock.lastCall?.[0].body).toEqual({
      clientId,
      caption: 'Week five',
      audience: 'buddies',
      media: [
        { key: 'key-1', altText: 'A seedling' },
        { key: 'key-3', posterKey: 'key-2', altText: '' },
      ],
    });
  });

  it('deletes the files of a published post', async () => {
    mockServer();
    const { sendPost } = await startOutbox();
    const video = await storeDraftMedia('video');

    await sendPost([video]);

    expect(await countStoredFiles(video)).toBe(0);
  });

  it('repeats the same clientId and keys after a dropped response', async () => {
    const { postRequests } = mockServer();
    postRequests.mockResolvedValueOnce(createNetworkFailure());
    const { outbox, sendPost, waitForAttempt } = await startOutbox();
    const clientId = await sendPost([await storeDraftMedia()]);

    await outbox.retry(clientId);
    await waitForAttempt();

    const expectedCall = [{ body: { clientId, media: [{ key: 'key-1' }] } }];
    expect(postRequests.mock.calls).toMatchObject([expectedCall, expectedCall]);
  });

  it('uploads only the remaining file after a restart', async () => {
    const { uploadRequests, postRequests } = mockServer();
    uploadRequests
      .mockResolvedValueOnce(buildMedia({ key: 'before-restart' }))
      .mockResolvedValueOnce(createNetworkFailure());
    const { sendPost, stopOutbox } = await startOutbox();
    await sendPost([await storeDraftMedia(), await storeDraftMedia()]);

    stopOutbox();
    await startOutbox();

    expect(postRequests.mock.calls).toMatchObject([
      [{ body: { media: [{ key: 'before-restart' }, { key: 'key-1' }] } }],
    ]);
  });

  it('uploads again when the server no longer has the media', async () => {
    const { postRequests } = mockServer();
    postRequests.mockResolvedValueOnce(createRefusal(422, { code: 'media_unavailable' }));
    const { sendPost } = await startOutbox();

    await sendPost([await storeDraftMedia()]);

    expect(postRequests.mock.lastCall?.[0].body.media).toMatchObject([{ key: 'key-2' }]);
  });

  it('fails when the server also refuses the repeated upload', async () => {
    const { postRequests } = mockServer();
    postRequests.mockResolvedValue(createRefusal(422, { code: 'media_unavailable' }));
    const { outbox, sendPost } = await startOutbox();

    await sendPost([await storeDraftMedia()]);

    expect(outbox.getItems()).toMatchObject([{ status: 'failed' }]);
  });

  it('fails with a reason when a file is missing', async () => {
    const { outbox, sendPost } = await startOutbox();
    const photo = await storeDraftMedia();
    await deleteDraftMedia([photo]);

    await sendPost([photo]);

    expect(outbox.getItems()[0]?.errorMessage).toMatch(/no longer on this phone/);
  });

  it('deletes the files of a discarded post', async () => {
    mockApi.post('/media', createRefusal(415));
    const { outbox, sendPost } = await startOutbox();
    const video = await storeDraftMedia('video');
    const itemId = await sendPost([video]);
    expect(await countStoredFiles(video)).toBe(2);

    await outbox.discard(itemId);

    expect(await countStoredFiles(video)).toBe(0);
  });
});
