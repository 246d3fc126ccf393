import type { ComponentProps } from 'react';

import { Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { segmentText, type TextSegment } from '@/utils/text-segments';

type TextProps = ComponentProps<typeof Text>;

interface RichTextProps extends TextProps {
  text: string;
  linkColor?: TextProps['color'];
}

/** Members' text with tappable hashtags and mentions; `children` follow it inline. */
export function RichText({ text, linkColor = 'primary', children, ...textProps }: RichTextProps) {
  const navigation = useAppNavigation();

  function openLink(segment: TextSegment) {
    if (segment.kind === 'hashtag') navigation.push('Hashtag', { tag: segment.tag });
    if (segment.kind === 'mention') navigation.push('Profile', { handle: segment.handle });
  }

  return (
    <Text {...textProps}>
      {segmentText(text).map((segment, index) =>
        segment.kind === 'plain' ? (
          segment.text
        ) : (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={linkColor}
            className="font-semibold"
            onPress={() => openLink(segment)}
          >
            {segment.text}
          </Text>
        ),
      )}
      {children}
    </Text>
  );
}
