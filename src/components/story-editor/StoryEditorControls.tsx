import AtSign from 'lucide-react-native/icons/at-sign';
import Captions from 'lucide-react-native/icons/captions';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AUDIENCE_OPTIONS } from '@/components/composer/AudienceSheet';
import { Button, IconButton, Tag } from '@/components/ui';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import type { StoryEdits } from '@/stores/story-draft.store';
import { layout } from '@/theme';

/** The sheets that the editor can open. */
export type EditorSheet = 'tags' | 'altText' | 'audience';

interface StoryEditorControlsProps {
  edits: StoryEdits;
  onOpenSheet: (sheet: EditorSheet) => void;
  onShare: () => void;
  onClose: () => void;
}

/** The buttons above and below the picture in the editor. */
export function StoryEditorControls({ edits, onOpenSheet, onShare, onClose }: StoryEditorControlsProps) {
  const paddingTop = useSafeAreaInsets().top + layout.gap;
  const paddingBottom = useBottomInset();
  const audience = AUDIENCE_OPTIONS[edits.audience];

  return (
    <View pointerEvents="box-none" className="absolute inset-0 px-4" style={{ paddingTop, paddingBottom }}>
      <View className="flex-row items-center gap-2">
        <IconButton variant="overlay" icon={X} label="Close" onPress={onClose} className="mr-auto" />
        <Button
          compact
          variant="overlay"
          icon={edits.altText ? Check : Captions}
          label="Alt text"
          onPress={() => onOpenSheet('altText')}
        />
        <Button
          compact
          variant="overlay"
          icon={AtSign}
          label="Tag"
          aria-label="Tag someone"
          onPress={() => onOpenSheet('tags')}
        />
      </View>
      <View pointerEvents="none" className="flex-1 items-center justify-end pb-3">
        {edits.tags.length > 0 && <Tag tone="overlay" label="Drag to move · Tap to restyle" />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="overlay"
          icon={audience.icon}
          label={audience.title}
          aria-label={`Who can see this: ${audience.title}`}
          onPress={() => onOpenSheet('audience')}
          className="grow"
        />
        <Button
          variant="onPicture"
          label="Share"
          aria-label="Share story"
          onPress={onShare}
          className="min-w-28 grow-[8]"
        />
      </View>
    </View>
  );
}
