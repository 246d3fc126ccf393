import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AltTextSheet } from '@/components/composer/AltTextSheet';
import { AudienceSheet } from '@/components/composer/AudienceSheet';
import { DraftImage } from '@/components/media/DraftImage';
import { IconBadge, Scrim } from '@/components/ui';
import type { Audience, StoryTag, UserSummary } from '@/dtos';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { StoryEdits } from '@/hooks/use-story-editor';
import { getLastAudience, setLastAudience } from '@/stores/audience.store';
import type { DraftMedia } from '@/utils/draft-media';
import { findAltTextError } from '@/utils/post-validation';
import { computeStoryLayout } from '@/utils/story-layout';
import { createStoryTag } from '@/utils/story-tags';

import { DraftStoryMedia } from './DraftStoryMedia';
import { DraggableTag } from './DraggableTag';
import { StoryEditorControls, type EditorSheet } from './StoryEditorControls';
import { TagSheet } from './TagSheet';

const REMOVAL_BADGE_SIZE = 52;

interface StoryEditorProps {
  media: DraftMedia;
  onShare: (edits: StoryEdits) => void;
  onClose: () => void;
}

/** The editor's second step: tags, alt text and audience for the picked photo or video. */
export function StoryEditor({ media, onShare, onClose }: StoryEditorProps) {
  const { size: viewport, onLayout } = useMeasuredSize(useWindowDimensions());
  const layout = computeStoryLayout(media, viewport, useSafeAreaInsets());
  const bottom = useBottomInset();
  const [tags, setTags] = useState<StoryTag[]>([]);
  const [altText, setAltText] = useState('');
  const [audience, setAudience] = useState(getLastAudience);
  const [openSheet, setOpenSheet] = useState<EditorSheet>();
  const [isDragging, setIsDragging] = useState(false);
  const edits = { tags, altText, audience };
  const removalPoint = { x: viewport.width / 2, y: viewport.height - bottom - REMOVAL_BADGE_SIZE / 2 };

  const closeSheet = () => setOpenSheet(undefined);

  function addTag(user: UserSummary) {
    setTags([...tags, createStoryTag(user, tags)]);
    closeSheet();
  }

  function updateTag(targetId: string, changes: Partial<StoryTag>) {
    setTags((current) => current.map((tag) => (tag.targetId === targetId ? { ...tag, ...changes } : tag)));
  }

  function removeTag(targetId: string) {
    setTags((current) => current.filter((tag) => tag.targetId !== targetId));
  }

  function selectAudience(nextAudience: Audience) {
    setAudience(nextAudience);
    setLastAudience(nextAudience);
  }

  function shareIfValid() {
    if (findAltTextError(altText)) setOpenSheet('altText');
    else onShare(edits);
  }

  return (
    <View className="flex-1 overflow-hidden" onLayout={onLayout}>
      <DraftStoryMedia media={media} layout={layout} />
      <Scrim edge="top" className="h-32" />
      <Scrim className="h-32 opacity-60" />
      {isDragging ? (
        <View pointerEvents="none" className="absolute inset-x-0 items-center" style={{ bottom }}>
          <IconBadge icon={Trash} tone="danger" size={REMOVAL_BADGE_SIZE} />
        </View>
      ) : (
        <StoryEditorControls
          edits={edits}
          onOpenSheet={setOpenSheet}
          onShare={shareIfValid}
          onClose={onClose}
        />
      )}
      {tags.map((tag) => (
        <DraggableTag
          key={tag.targetId}
          tag={tag}
          layout={layout}
          removalPoint={removalPoint}
          onChange={(changes) => updateTag(tag.targetId, changes)}
          onRemove={() => removeTag(tag.targetId)}
          onDraggingChange={setIsDragging}
        />
      ))}
      <TagSheet
        visible={openSheet === 'tags'}
        tags={tags}
        onAdd={addTag}
        onRemove={removeTag}
        onClose={closeSheet}
      />
      <AltTextSheet
        visible={openSheet === 'altText'}
        picture={<DraftImage media={media} />}
        value={altText}
        onChange={setAltText}
        onClose={closeSheet}
      />
      <AudienceSheet
        visible={openSheet === 'audience'}
        value={audience}
        onChange={selectAudience}
        onClose={closeSheet}
      />
    </View>
  );
}
