import type { QueryClient } from '@tanstack/react-query';

import type { Notification, Person } from '@/dtos';
import { removeCachedItems, updateCachedItems } from '@/queries/paged';

import { notificationKeys } from './notification-keys';

/** Maps the actors of every cached notification. */
export function updateCachedActors(queryClient: QueryClient, updateActor: (actor: Person) => Person) {
  updateCachedItems<Notification>(queryClient, notificationKeys.lists, (notification) => ({
    ...notification,
    actors: notification.actors.map(updateActor),
  }));
}

/** Removes every cached notification that names a member. A merged one returns without them on the next load. */
export function removeCachedActor(queryClient: QueryClient, userId: string) {
  removeCachedItems<Notification>(queryClient, notificationKeys.lists, ({ actors }) =>
    actors.some((actor) => actor.user.id === userId),
  );
}
