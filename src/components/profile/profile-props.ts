import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { Profile, ProfileCounts } from '@/dtos';

/** What a profile shows. The own one comes from the session, so it renders before its counts have loaded. */
export interface ProfileContent extends Omit<Profile, 'relationship' | 'counts'> {
  counts?: ProfileCounts;
}

/** What a profile hands to the list that scrolls it. */
export interface ProfileListProps extends Pick<ScrollViewProps, 'onScroll'> {
  userId: string;
  header: ReactElement;
  onRefresh: () => void;
}
