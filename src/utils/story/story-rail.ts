import type { StoryRailEntry, UserSummary } from '@/dtos';
import { getFirstName } from '@/utils/chat/chat-text';

/** Splits a cached rail into the entry of `ownId` and the others, unseen first, without expired entries. */
export function splitStoryRail(entries: StoryRailEntry[], ownId: string, now = new Date()) {
  const activeEntries = entries.filter((entry) => new Date(entry.expiresAt) > now);
  const otherEntries = activeEntries.filter((entry) => entry.author.id !== ownId);
  return {
    ownEntry: activeEntries.find((entry) => entry.author.id === ownId),
    otherEntries: otherEntries.sort((first, second) => Number(second.hasUnseen) - Number(first.hasUnseen)),
  };
}

/** Returns a member's first name, or a brand's whole name. */
export function getShortName({ displayName, role }: UserSummary): string {
  return role === 'brand' ? displayName : getFirstName(displayName);
}
