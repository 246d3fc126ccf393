import { Outbox } from '@/outbox/outbox';
import { outboxHandlers, type OutboxPayloads } from '@/outbox/registry';
import { createQueryClient } from '@/queries/query-client';
import { signInTestUser } from '@tests/support/session';

const payloads: Pick<OutboxPayloads, 'share' | 'storyReply'> = {
  share: { card: { kind: 'post', id: 'post' }, chatIds: ['chat'], userIds: [] },
  storyReply: { storyId: 'story', authorId: 'author', text: 'Lovely' },
};

it.each(['share', 'storyReply'] as const)('holds a message until the %s before it is sent', async (kind) => {
  const { id: accountId } = await signInTestUser();
  const queryClient = createQueryClient();
  const outbox = new Outbox<OutboxPayloads>({ accountId, queryClient, handlers: outboxHandlers });
  await outbox.enqueue(kind, payloads[kind]);
  await outbox.enqueue('message', { chatId: 'chat', text: 'What do you think?' });

  const stopOutbox = outbox.start();
  const statuses = outbox.getItems().map(({ status }) => status);
  stopOutbox();

  expect(statuses).toEqual(['sending', 'waiting']);
});
