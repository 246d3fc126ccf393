import Bell from 'lucide-react-native/icons/bell';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import type { NotificationFilter } from './notification-filters';

const EMPTY_TEXTS: Record<NotificationFilter, { title: string; message: string }> = {
  all: { title: 'All quiet for now', message: 'Likes, comments, tags and new followers will show up here.' },
  likes: { title: 'No likes yet', message: 'When someone likes your post or story, you’ll see it here.' },
  followers: { title: 'No new followers', message: 'When someone follows you, you’ll see it here.' },
  comments: { title: 'No comments yet', message: 'When someone comments on your post, you’ll see it here.' },
  tags: { title: 'No tags yet', message: 'When someone tags or mentions you, you’ll see it here.' },
  buddies: {
    title: 'No buddy requests',
    message: 'When someone wants to be your buddy, you’ll see it here.',
  },
};

interface NotificationsEmptyStateProps {
  filter: NotificationFilter;
  onClearFilter: () => void;
}

/** Explains an empty list of notifications, and offers a next step. */
export function NotificationsEmptyState({ filter, onClearFilter }: NotificationsEmptyStateProps) {
  const navigation = useAppNavigation();
  const action =
    filter === 'all'
      ? { label: 'Share a post', icon: ImagePlus, onPress: () => navigation.navigate('NewPost') }
      : { label: 'Show everything', onPress: onClearFilter };

  return <EmptyState icon={Bell} {...EMPTY_TEXTS[filter]} action={action} />;
}
