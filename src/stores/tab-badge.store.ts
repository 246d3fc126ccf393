import { useEffect } from 'react';
import { create } from 'zustand';

/** The unread count of each tab, by route name. */
export const useTabBadgeStore = create<Record<string, number>>(() => ({}));

/** Shows `count` on the tab `routeName` while the calling component is mounted. */
export function useTabBadge(routeName: string, count: number): void {
  useEffect(() => {
    useTabBadgeStore.setState({ [routeName]: count });
    return () => useTabBadgeStore.setState({ [routeName]: 0 });
  }, [routeName, count]);
}
