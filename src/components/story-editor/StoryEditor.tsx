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
import { setLastAudience } from '@/stores/audience.store';
import type { StoryDraft, StoryEdits } from '@/stores/story-draft.store';
import { findAltTextError } from '@/utils/post/post-validation';
import { computeStoryLayout } from '@/utils/story/story-layout';
import { createStoryTag } from '@/utils/story/story-tags';

import { DraftStoryMedia } from './DraftStoryMedia';
import { DraggableTag } from './DraggableTag';
import { StoryEditorControls, type EditorSheet } from './StoryEditorControls';
import { TagSheet } from './TagSheet';

const REMOVAL_BADGE_SIZE = 52;

interface StoryEditorProps {
  draft: StoryDraft;
  onEdit: (getChanges: (edits: StoryEdits) => Partial<StoryEdits>) => void;
  onShare: () => void;
  onClose: () => void;
}

/** The editor's second step: tags, alt text and audience for the picked photo or video. */
export function StoryEditor({ draft, onEdit, onShare, onClose }: StoryEditorProps) {
  const { media, tags, altText, audience } = draft;
  const { size: viewport, onLayout } = useMeasuredSize(useWindowDimensions());
  const layout = computeStoryLayout(media, viewport, useSafeAreaInsets());
  const bottom = useBottomInset();
  const [openSheet, setOpenSheet] = useState<EditorSheet>();
  const [isDragging, setIsDragging] = useState(false);
  const removalPoint = { x: viewport.width / 2, y: viewport.height - bottom - REMOVAL_BADGE_SIZE / 2 };

  const closeSheet = () => setOpenSheet(undefined);

  function updateTags(update: (current: StoryTag[]) => StoryTag[]) {
    onEdit((edits) => ({ tags: update(edits.tags) }));
  }

  function addTag(user: UserSummary) {
    updateTags((current) => [...current, createStoryTag(user, current)]);
    closeSheet();
  }

  function updateTag(targetId: string, changes: Partial<StoryTag>) {
    updateTags((current) => current.map((tag) => (tag.targetId === targetId ? { ...tag, ...changes } : tag)));
  }

  function removeTag(targetId: string) {
    updateTags((current) => current.filter((tag) => tag.targetId !== targetId));
  }

  function selectAudience(nextAudience: Audience) {
    onEdit(() => ({ audience: nextAudience }));
    setLastAudience(nextAudience);
  }

  function shareIfValid() {
    if (findAltTextError(altText)) setOpenSheet('altText');
    else onShare();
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
          edits={draft}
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
        onChange={(text) => onEdit(() => ({ altText: text }))}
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
