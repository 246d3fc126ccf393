import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { Chat, ChatType, ContentKind, Message, UserSummary } from '@/dtos';

const WEEKDAY_NAME_DAY_COUNT = 7;

const contentNouns: Record<ContentKind, string> = {
  post: 'a post',
  story: 'a story',
  article: 'an article',
  recipe: 'a recipe',
  spot: 'a spot',
  product: 'a product',
};

/** Returns the first word of a display name. */
export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0];
}

/** Describes a card that has no text: "Shared an article". */
export function describeShare(kind: ContentKind): string {
  return `Shared ${contentNouns[kind]}`;
}

/** Says why a message holds a story's card; undefined for any other message. */
export function describeStoryMessage(
  { card, isStoryTag, text }: Message,
  isOwn: boolean,
): string | undefined {
  if (card?.kind !== 'story') return undefined;
  if (isStoryTag) return isOwn ? 'You tagged them in your story' : 'Tagged you in a story';
  return text ? 'Replied to a story' : undefined;
}

/** Returns the line under a chat's name in the list. */
export function formatChatPreview({ type, lastMessage: message }: Chat, ownId: string): string {
  if (!message) return 'No messages yet';
  if (message.deletedForAll) return 'Message deleted';

  const isOwn = message.sender.id === ownId;
  const cardSummary =
    describeStoryMessage(message, isOwn) ?? (message.card ? describeShare(message.card.kind) : '');
  const summary = message.text ? message.text.replace(/\s+/g, ' ') : cardSummary;
  if (isOwn && !message.isStoryTag) return `You: ${summary}`;
  return type === 'group' ? `${getFirstName(message.sender.displayName)}: ${summary}` : summary;
}

/** Says who is typing; undefined if nobody is. */
export function formatTyping(users: UserSummary[], chatType: ChatType): string | undefined {
  if (users.length === 0) return undefined;
  if (chatType === 'direct') return 'typing…';
  return users.length === 1
    ? `${getFirstName(users[0].displayName)} is typing…`
    : `${users.length} people are typing…`;
}

/** Formats the time of day as "09:32". */
export function formatClockTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** Names the calendar day of `timestamp`: "Today", "Yesterday", a weekday in `weekdayPattern`, or a date. */
export function formatMessageDay(timestamp: string, now = new Date(), weekdayPattern = 'EEEE'): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount < 1) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < WEEKDAY_NAME_DAY_COUNT) return format(timestamp, weekdayPattern);
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats a moment of today as its time, and an earlier one as its day: "09:32", "Yesterday", "Tue", "2 Jan". */
export function formatChatTime(timestamp: string, now = new Date()): string {
  const isToday = differenceInCalendarDays(now, timestamp) < 1;
  return isToday ? formatClockTime(timestamp) : formatMessageDay(timestamp, now, 'EEE');
}
