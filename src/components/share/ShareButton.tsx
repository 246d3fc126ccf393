import Send from 'lucide-react-native/icons/send';
import type { ComponentProps } from 'react';

import { IconButton } from '@/components/ui';
import type { ContentRef } from '@/dtos';
import { openShareSheet } from '@/stores/share-sheet.store';

interface ShareButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'color' | 'className'
> {
  contentRef: ContentRef;
}

/** Opens the share sheet for a post, article, recipe, spot or product. */
export function ShareButton({ contentRef, ...props }: ShareButtonProps) {
  return <IconButton icon={Send} label="Share" onPress={() => openShareSheet(contentRef)} {...props} />;
}
