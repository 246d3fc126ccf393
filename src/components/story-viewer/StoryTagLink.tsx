import { Pressable, View } from 'react-native';

import { StoryTagLabel } from '@/components/story/StoryTagLabel';
import type { StoryTag } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { computeTagCentre, type StoryLayout } from '@/utils/story/story-layout';

/** A tag at its point of the picture, which opens the tagged profile. */
export function StoryTagLink({ tag, layout }: { tag: StoryTag; layout: StoryLayout }) {
  const navigation = useAppNavigation();
  const { size, onLayout } = useMeasuredSize({ width: 0, height: 0 });
  const centre = computeTagCentre(tag, size, layout);
  const transform = [{ translateX: centre.x - size.width / 2 }, { translateY: centre.y - size.height / 2 }];

  return (
    <View
      onLayout={onLayout}
      className="absolute left-0 top-0"
      style={{ transform, opacity: size.width > 0 ? 1 : 0 }}
    >
      <Pressable
        role="link"
        onPress={() => navigation.push('Profile', { handle: tag.handle })}
        className="active:opacity-70"
      >
        <StoryTagLabel tag={tag} />
      </Pressable>
    </View>
  );
}
