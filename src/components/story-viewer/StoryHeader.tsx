import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { Avatar, IconButton, Tag, Text } from '@/components/ui';
import type { Story } from '@/dtos';
import { useStoryOptions } from '@/hooks/story/use-story-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { showActionSheet } from '@/stores/action-sheet.store';
import { mergeClasses } from '@/theme';
import { formatRelativeTime } from '@/utils/format';
import { getShortName } from '@/utils/story/story-rail';

import type { StorySequenceState } from './viewer-state';

const buttonProps = { variant: 'plain', color: 'on-picture' } as const;

interface ProgressBarsProps {
  sequence: StorySequenceState;
  progress: SharedValue<number>;
}

function ProgressBars({ sequence: { storyIndex, storyCount }, progress }: ProgressBarsProps) {
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Story ${storyIndex + 1} of ${storyCount}`}
      className="flex-row gap-1 px-4"
    >
      {Array.from({ length: storyCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-[3px] flex-1 overflow-hidden rounded-full',
            index < storyIndex ? 'bg-on-picture' : 'bg-on-picture/35',
          )}
        >
          {index === storyIndex && (
            <Animated.View style={[{ transformOrigin: 'left' }, fillStyle]}>
              <View className="h-[3px] bg-on-picture" />
            </Animated.View>
          )}
        </View>
      ))}
    </View>
  );
}

/** The viewer's progress bars, the story's author and age, and the pause, options and close buttons. */
export function StoryHeader({
  story,
  sequence,
  progress,
  onClose,
}: ProgressBarsProps & { story: Story; onClose: () => void }) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const actions = useStoryOptions(story);
  const { author } = story;

  return (
    <View pointerEvents="box-none" className="gap-[7px]" style={{ paddingTop: insets.top + 8 }}>
      <ProgressBars sequence={sequence} progress={progress} />
      <View className="flex-row items-center pl-4 pr-1.5">
        <Pressable
          role="link"
          onPress={() => navigation.push('Profile', { handle: author.handle })}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
        >
          <Avatar name={author.displayName} url={author.avatarUrl} size={36} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="bodyStrong" color="on-picture" numberOfLines={1}>
              {getShortName(author)}
            </Text>
            <Text variant="small" color="on-picture">
              {formatRelativeTime(story.createdAt)}
            </Text>
          </View>
        </Pressable>
        <IconButton
          {...buttonProps}
          icon={sequence.isPaused ? Play : Pause}
          label={sequence.isPaused ? 'Play' : 'Pause'}
          onPress={sequence.togglePause}
        />
        <IconButton
          {...buttonProps}
          icon={Ellipsis}
          label="Story options"
          onPress={() => showActionSheet({ title: 'Story', actions })}
        />
        <IconButton {...buttonProps} icon={X} label="Close" onPress={onClose} />
      </View>
      <View pointerEvents="none" className="flex-row gap-2 px-4">
        {story.audience === 'buddies' && <Tag tone="overlay" icon={UsersRound} label="Buddies only" />}
        <ContentStatusTag status={story.status} />
      </View>
    </View>
  );
}
