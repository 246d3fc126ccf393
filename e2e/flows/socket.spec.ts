import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from '../support/environment';
import { createBuddies, type Member } from '../support/members';
import { test } from '../support/sockets';

async function createChat(url: string) {
  const [sender, reader] = await createBuddies(url);
  const chat = await sender.api.post('/chats', { body: { type: 'group', memberIds: [reader.id] } });
  return { sender, reader, chatId: chat.id };
}

function buildMessage(chatId: string, text: string) {
  return { chatId, clientId: randomUUID(), text };
}

async function listStoredTexts(member: Member, chatId: string) {
  const { messages } = await member.api.get('/chats/{id}/changes', {
    path: { id: chatId },
    query: { after: 0 },
  });
  return messages.map((message) => message.text);
}

test('typing, a message, its seen mark and its deletion reach the other member', async ({ openSocket }) => {
  const { sender, reader, chatId } = await createChat(API_URL);
  const senderSocket = await openSocket(API_URL, sender.token);
  const readerSocket = await openSocket(API_URL, reader.token);

  await senderSocket.sendEvent('chat:typing', { chatId });
  const { message } = await senderSocket.sendEvent('message:send', buildMessage(chatId, 'Grüße 🌿'));
  await readerSocket.sendEvent('message:seen', { chatId, sequenceNumber: message?.sequenceNumber });
  await senderSocket.sendEvent('message:deleteAll', { chatId, messageId: message?.id });

  await expect
    .poll(() => readerSocket.listEvents('message:deleteAll'))
    .toMatchObject([{ id: message?.id, deletedForAll: true }]);
  expect(readerSocket.listEvents('chat:typing')).toMatchObject([{ chatId, user: { id: sender.id } }]);
  expect(readerSocket.listEvents('message:new')).toMatchObject([{ text: 'Grüße 🌿' }]);
  expect(senderSocket.listEvents('message:seen')).toMatchObject([{ userId: reader.id, sequenceNumber: 1 }]);
});

test('an event without recipients reaches nobody', async ({ openSocket }) => {
  const { sender, reader, chatId } = await createChat(API_URL);
  await reader.api.delete('/chats/{id}/members/{userId}', { path: { id: chatId, userId: reader.id } });
  const readerSocket = await openSocket(API_URL, reader.token);

  await sender.api.post('/messages', { body: buildMessage(chatId, 'Alone here') });

  // An ack arrives after every event that the server wrote before it.
  await readerSocket.sendEvent('chat:typing', { chatId });
  expect(readerSocket.listEvents('message:new')).toEqual([]);
});

test('a message resent after a dropped ack arrives once', async ({ openSocket }) => {
  const { sender, reader, chatId } = await createChat(API_URL);
  const senderSocket = await openSocket(API_URL, sender.token);
  const readerSocket = await openSocket(API_URL, reader.token);
  // The sender's own copy precedes the ack, so closing here drops the ack of a stored message.
  senderSocket.socket.once('message:new', () => senderSocket.socket.disconnect());

  const pendingAck = senderSocket.sendEvent('message:send', buildMessage(chatId, 'Once'));
  await expect.poll(() => senderSocket.socket.active).toBe(false);
  senderSocket.socket.connect();

  expect(await pendingAck).toMatchObject({ message: { text: 'Once', sequenceNumber: 1 } });
  expect(await listStoredTexts(reader, chatId)).toEqual(['Once']);
  expect(readerSocket.listEvents('message:new')).toHaveLength(1);
});

for (const signal of ['SIGTERM', 'SIGKILL'] as const) {
  test(`messages sent across a restart by ${signal} arrive once and in order`, async ({
    startInstance,
    openSocket,
  }) => {
    const instance = await startInstance();
    const { sender, reader, chatId } = await createChat(instance.url);
    const senderSocket = await openSocket(instance.url, sender.token);
    const texts = Array.from({ length: 60 }, (_, index) => `Message ${index}`);

    const pendingAcks = texts.map((text) =>
      senderSocket.sendEvent('message:send', buildMessage(chatId, text)),
    );
    await pendingAcks[4];
    await instance.stop(signal);
    await instance.start();
    await Promise.all(pendingAcks);

    expect(await listStoredTexts(reader, chatId)).toEqual(texts);
  });
}

test('two instances on one Redis deliver to each other’s clients, once', async ({
  startInstance,
  openSocket,
}) => {
  const first = await startInstance();
  const second = await startInstance({ REDIS_URL: process.env.REDIS_URL ?? first.ownRedisUrl });
  const { sender, reader, chatId } = await createChat(first.url);
  const senderSocket = await openSocket(first.url, sender.token);
  const readerSocket = await openSocket(second.url, reader.token);

  await senderSocket.sendEvent('message:send', buildMessage(chatId, 'Ping'));
  await expect.poll(() => readerSocket.listEvents('message:new')).toMatchObject([{ text: 'Ping' }]);
  await readerSocket.sendEvent('message:send', buildMessage(chatId, 'Pong'));

  await expect
    .poll(() => senderSocket.listEvents('message:new'))
    .toMatchObject([{ text: 'Ping' }, { text: 'Pong' }]);
});

test('signing out closes that session’s socket on another instance, and no other', async ({
  startInstance,
  openSocket,
}) => {
  const first = await startInstance();
  const second = await startInstance({ REDIS_URL: process.env.REDIS_URL ?? first.ownRedisUrl });
  const { sender, reader } = await createChat(first.url);
  const senderSocket = await openSocket(second.url, sender.token);
  const readerSocket = await openSocket(second.url, reader.token);

  await reader.api.post('/auth/logout');

  await expect.poll(() => readerSocket.listEvents('connect_error')).toMatchObject([{ status: 401 }]);
  expect(senderSocket.listEvents('disconnect')).toEqual([]);
});

test('an instance delivers without Redis, and makes its clients catch up when Redis returns', async ({
  startInstance,
  openSocket,
}) => {
  const redisHost = await startInstance({ REDIS_URL: undefined });
  const instance = await startInstance({ REDIS_URL: redisHost.ownRedisUrl });
  const { sender, reader, chatId } = await createChat(instance.url);
  const senderSocket = await openSocket(instance.url, sender.token);
  const readerSocket = await openSocket(instance.url, reader.token);

  await redisHost.stop('SIGKILL');
  await senderSocket.sendEvent('message:send', buildMessage(chatId, 'Still here'));
  await expect.poll(() => readerSocket.listEvents('message:new')).toHaveLength(1);
  await redisHost.start();

  await expect.poll(() => readerSocket.listEvents('disconnect')).toContain('transport close');
  await expect.poll(() => readerSocket.socket.connected).toBe(true);
});

test('a handshake without a valid token is refused with 401', async ({ openSocket }) => {
  for (const token of [undefined, 42, 'not a token']) {
    const client = await openSocket(API_URL, token);

    expect(client.listEvents('connect_error')).toMatchObject([{ status: 401, code: 'unauthenticated' }]);
  }
});

test('a bad event gets an error ack and harms nothing', async ({ openSocket }) => {
  const { sender, reader, chatId } = await createChat(API_URL);
  const { sendEvent } = await openSocket(API_URL, sender.token);
  const valid = buildMessage(chatId, 'Fine');
  const cases: [description: string, status: number, name: string, ...payloads: unknown[]][] = [
    ['unknown event', 400, 'message:edit', valid],
    ['no payload', 400, 'message:send'],
    ['null payload', 422, 'message:send', null],
    ['string payload', 422, 'message:send', 'Hello'],
    ['binary text', 422, 'message:send', { ...valid, text: Buffer.from('Hello') }],
    ['unknown field', 422, 'message:send', { ...valid, senderId: reader.id }],
    ['NUL in the text', 422, 'message:send', { ...valid, text: 'a\u0000b' }],
    ['4,001 characters', 422, 'message:send', { ...valid, text: 'a'.repeat(4001) }],
    ['malformed id', 422, 'chat:typing', { chatId: 'first' }],
    ['negative sequence number', 422, 'message:seen', { chatId, sequenceNumber: -1 }],
    ['chat of others', 404, 'message:send', { ...valid, chatId: (await createChat(API_URL)).chatId }],
  ];

  for (const [description, status, name, ...payloads] of cases) {
    expect(await sendEvent(name, ...payloads), description).toMatchObject({ error: { status } });
  }

  await sendEvent('message:send', valid);
  expect(await listStoredTexts(reader, chatId)).toEqual(['Fine']);
});

test('too frequent events get an error ack', async ({ startInstance, openSocket }) => {
  const instance = await startInstance({ RATE_LIMIT_FACTOR: '1' });
  const { sender, chatId } = await createChat(instance.url);
  const { sendEvent } = await openSocket(instance.url, sender.token);

  const acks = await Promise.all(Array.from({ length: 120 }, () => sendEvent('chat:typing', { chatId })));

  expect(acks.map((ack) => ack.error?.status)).toContain(429);
});
