import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';

import { DraftImage } from '@/components/media/DraftImage';
import { Avatar, Icon, Spinner } from '@/components/ui';
import type { StoryRailEntry } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OutboxItem } from '@/outbox/registry';
import { useOutboxItems } from '@/outbox/use-outbox';

import { RAIL_AVATAR_SIZE, StoryRailTile } from './StoryRailTile';

const queuedStates = {
  waiting: { caption: 'Waiting', color: 'accent', indicator: <Icon icon={Clock} color="on-picture" /> },
  sending: { caption: 'Sending', color: 'primary', indicator: <Spinner aria-hidden color="on-picture" /> },
  failed: { caption: 'Not sent', color: 'danger', indicator: <Icon icon={CircleAlert} color="on-picture" /> },
} as const;

function QueuedStoryTile({ item }: { item: OutboxItem<'story'> }) {
  const navigation = useAppNavigation();
  const { caption, color, indicator } = queuedStates[item.status];
  const media = item.payload.media.at(0);
  return (
    <StoryRailTile
      caption={caption}
      captionColor={color}
      label={`New story: ${caption}`}
      onPress={() => navigation.navigate('Outbox')}
    >
      <View className="h-16 w-16 overflow-hidden rounded-full bg-primary">
        {media && <DraftImage media={media} />}
        <View className="absolute inset-0 items-center justify-center bg-scrim/50">{indicator}</View>
      </View>
    </StoryRailTile>
  );
}

function PublishedStoryTile({ entry: { author, hasUnseen } }: { entry: StoryRailEntry }) {
  const navigation = useAppNavigation();
  return (
    <View>
      <StoryRailTile
        caption="Your story"
        label="Your story"
        onPress={() => navigation.navigate('MemberStories', { authorIds: [author.id], initialIndex: 0 })}
      >
        <Avatar
          name={author.displayName}
          url={author.avatarUrl}
          size={RAIL_AVATAR_SIZE}
          ring={hasUnseen ? 'unseen' : 'seen'}
        />
      </StoryRailTile>
      {/* The badge's touch target extends away from the avatar. */}
      <Pressable
        role="button"
        aria-label="Add a story"
        onPress={() => navigation.navigate('NewStory')}
        className="absolute -right-2.5 top-9 h-11 w-11 p-1 active:opacity-70"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full border-[3px] border-background bg-primary">
          <Icon icon={Plus} size={14} color="on-primary" strokeWidth={2.5} />
        </View>
      </Pressable>
    </View>
  );
}

/** The start of the rail: the own story or the way to add one, then any story that is still in the outbox. */
export function OwnStoryTiles({ entry }: { entry?: StoryRailEntry }) {
  const navigation = useAppNavigation();
  const queuedItem = useOutboxItems('story').at(0);
  return (
    <View className="flex-row">
      {entry ? (
        <PublishedStoryTile entry={entry} />
      ) : (
        <StoryRailTile
          caption="Your story"
          label="Add a story"
          onPress={() => navigation.navigate('NewStory')}
        >
          <View className="h-16 w-16 items-center justify-center rounded-full bg-primary-soft">
            <Icon icon={Plus} size={24} color="primary" />
          </View>
        </StoryRailTile>
      )}
      {queuedItem && <QueuedStoryTile item={queuedItem} />}
    </View>
  );
}
