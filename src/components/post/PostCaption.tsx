import { useState } from 'react';

import { RichText } from '@/components/text/RichText';
import { Text } from '@/components/ui';
import { foldText } from '@/utils/fold-text';

const CARD_COLORS = { text: 'foreground', link: 'primary', toggle: 'foreground-muted' } as const;
const PICTURE_COLORS = { text: 'on-picture', link: 'on-picture-primary', toggle: 'on-picture' } as const;

/** A caption that starts folded when it is long; renders nothing for an empty one. */
export function PostCaption({ caption, onPicture = false }: { caption: string; onPicture?: boolean }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (caption === '') return null;

  const colors = onPicture ? PICTURE_COLORS : CARD_COLORS;
  const visibleText = isExpanded ? caption : foldText(caption);

  return (
    <RichText text={visibleText.trimEnd()} color={colors.text} linkColor={colors.link} className="pb-2.5">
      {visibleText !== caption && (
        <Text
          role="link"
          aria-label="Show the whole caption"
          color={colors.toggle}
          className="font-medium"
          onPress={() => setIsExpanded(true)}
        >
          …&nbsp;more
        </Text>
      )}
    </RichText>
  );
}
