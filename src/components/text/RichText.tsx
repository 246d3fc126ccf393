import type { ComponentProps } from 'react';

import { Text } from '@/components/ui';
import { openTextLink } from '@/hooks/navigation/open-text-link';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { segmentText } from '@/utils/text-segments';

type TextProps = ComponentProps<typeof Text>;

interface RichTextProps extends TextProps {
  text: string;
  linkColor?: TextProps['color'];
}

/** Members' text with tappable hashtags and mentions; `children` follow it inline. */
export function RichText({ text, linkColor = 'primary', children, ...textProps }: RichTextProps) {
  const navigation = useAppNavigation();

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
            onPress={() => openTextLink(navigation, segment)}
          >
            {segment.text}
          </Text>
        ),
      )}
      {children}
    </Text>
  );
}
