import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { StoryReplyField } from '@/components/chat/StoryReplyField';
import { LikeButton } from '@/components/post/LikeButton';
import type { Story } from '@/dtos';
import { useStoryHeart } from '@/hooks/story/use-story-heart';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useMe } from '@/stores/session.store';
import { layout } from '@/theme';

import { StoryViewers } from './StoryViewers';

interface StoryFooterProps {
  story: Story;
  onReplyingChange: (isReplying: boolean) => void;
}

/** The author's way to the viewers, or a reader's reply field and heart. */
export function StoryFooter({ story, onReplyingChange }: StoryFooterProps) {
  const isOwn = useMe().id === story.author.id;
  const paddingBottom = useBottomInset();
  const { hearted, setHearted } = useStoryHeart(story);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - layout.gap }}>
      <View className="flex-row items-center gap-2.5 px-4" style={{ paddingBottom }}>
        {isOwn ? (
          <StoryViewers story={story} />
        ) : (
          <>
            <StoryReplyField story={story} onFocusChange={onReplyingChange} />
            <View className="rounded-full bg-scrim/60">
              <LikeButton liked={hearted} color="on-picture" onChange={setHearted} />
            </View>
          </>
        )}
      </View>
    </KeyboardStickyView>
  );
}
