import { blockHandler } from './handlers/block';
import { bookmarkHandler } from './handlers/bookmark';
import { commentHandler } from './handlers/comment';
import { journalHandler } from './handlers/journal';
import { likeHandler } from './handlers/like';
import { messageHandler } from './handlers/message';
import { postHandler } from './handlers/post';
import { reportHandler } from './handlers/report';
import { shareHandler } from './handlers/share';
import { storyHandler } from './handlers/story';
import { storyHeartHandler } from './handlers/story-heart';
import { storyReplyHandler } from './handlers/story-reply';
import type { HandlerMap, OutboxHandler, QueuedItem } from './types';

// A key is stored with each queued item, so renaming one needs a new outbox format version.
const handlers = {
  block: blockHandler,
  bookmark: bookmarkHandler,
  comment: commentHandler,
  journal: journalHandler,
  like: likeHandler,
  message: messageHandler,
  post: postHandler,
  report: reportHandler,
  share: shareHandler,
  story: storyHandler,
  storyHeart: storyHeartHandler,
  storyReply: storyReplyHandler,
};

/** A kind of queued write. */
export type OutboxKind = keyof typeof handlers;

/** The payload type of each kind. */
export type OutboxPayloads = {
  [Kind in OutboxKind]: (typeof handlers)[Kind] extends OutboxHandler<infer Payload> ? Payload : never;
};

/** A queued write of the given kind, or of any kind. */
export type OutboxItem<Kind extends OutboxKind = OutboxKind> = QueuedItem<OutboxPayloads[Kind], Kind>;

/** The handler of each kind. */
export const outboxHandlers: HandlerMap<OutboxPayloads> = handlers;
