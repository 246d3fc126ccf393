import type { Notification } from '@/dtos';
import { pluralise } from '@/utils/format';

/** The server stops counting just above this. */
const MAX_OTHER_ACTOR_COUNT = 999;

/** A piece of a notification's sentence; names and titles are strong. */
interface SentencePart {
  text: string;
  isStrong?: boolean;
}

function emphasise(text: string): SentencePart {
  return { text, isStrong: true };
}

function describeActors({ actors, actorCount }: Notification): SentencePart[] {
  const [firstName = 'Someone', secondName] = actors.map((actor) => actor.user.displayName);
  if (!secondName) return [emphasise(firstName)];
  const otherCount = actorCount - 1;
  const others =
    otherCount > MAX_OTHER_ACTOR_COUNT ? `${MAX_OTHER_ACTOR_COUNT}+ others` : pluralise(otherCount, 'other');
  return [emphasise(firstName), { text: ' and ' }, emphasise(otherCount > 1 ? others : secondName)];
}

/** Returns the sentence that tells what happened. */
export function describeNotification(notification: Notification): SentencePart[] {
  const { kind, link, actors } = notification;
  const text = notification.text.replace(/\s+/g, ' ');
  const describeAction = (action: string) => [...describeActors(notification), { text: ` ${action}` }];

  switch (kind) {
    case 'like':
      return describeAction('liked your post');
    case 'storyHeart':
      return describeAction('loved your story');
    case 'follow':
      return describeAction('started following you');
    case 'comment':
      return describeAction(`commented: “${text}”`);
    case 'tag':
      return describeAction(text ? `mentioned you: “${text}”` : `tagged you in a ${link.kind}`);
    case 'buddyRequest':
      return describeAction(
        actors.at(0)?.relationship.buddy === 'accepted' ? 'is now your buddy' : 'wants to be your buddy',
      );
    case 'buddyAccepted':
      return describeAction('accepted your buddy request');
    case 'workPublished':
      return [emphasise(text), { text: ' is now published. Thank you for writing it!' }];
    case 'workReturned':
      return [{ text: 'The editors have notes on ' }, emphasise(text)];
    case 'workUnpublished':
      return [{ text: 'The editors unpublished ' }, emphasise(text)];
    case 'moderationNotice':
      return [emphasise('The moderators'), { text: ' sent you a notice' }];
  }
}
