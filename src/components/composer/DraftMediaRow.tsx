import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';

import { DraftImage } from '@/components/media/DraftImage';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { showActionSheet } from '@/stores/action-sheet.store';
import type { DraftMedia } from '@/utils/media/draft-media';
import { moveItem } from '@/utils/move-item';

import { formatMediaName, MEDIA_TILE_GAP, MEDIA_TILE_SIZE, MediaTile } from './MediaTile';
import { SortableRow } from './SortableRow';

interface DraftMediaRowProps {
  items: DraftMedia[];
  onChange: (items: DraftMedia[]) => void;
}

/** The chosen photos and videos. A long press drags one; a tap offers the same moves as a menu. */
export function DraftMediaRow({ items, onChange }: DraftMediaRowProps) {
  function moveMedia(fromIndex: number, toIndex: number) {
    onChange(moveItem(items, fromIndex, toIndex));
  }

  function removeMedia(media: DraftMedia) {
    onChange(items.filter((item) => item.id !== media.id));
    void deleteDraftMedia([media]);
  }

  function setAltText(media: DraftMedia, altText: string) {
    onChange(items.map((item) => (item.id === media.id ? { ...item, altText } : item)));
  }

  function showOptions(media: DraftMedia, index: number) {
    const moveActions = [
      { label: 'Move to the front', icon: ArrowLeftToLine, toIndex: 0, isOffered: index > 1 },
      { label: 'Move earlier', icon: ArrowLeft, toIndex: index - 1, isOffered: index > 0 },
      { label: 'Move later', icon: ArrowRight, toIndex: index + 1, isOffered: index < items.length - 1 },
    ]
      .filter((move) => move.isOffered)
      .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => moveMedia(index, toIndex) }));
    showActionSheet({
      title: `Arrange ${formatMediaName(media.type, index)}`,
      actions: [
        ...moveActions,
        { label: 'Remove', icon: Trash, destructive: true, onPress: () => removeMedia(media) },
      ],
    });
  }

  return (
    <SortableRow
      items={items}
      itemSize={MEDIA_TILE_SIZE}
      gap={MEDIA_TILE_GAP}
      onMove={moveMedia}
      renderItem={(media, index) => (
        <MediaTile
          name={formatMediaName(media.type, index)}
          picture={<DraftImage media={media} />}
          altText={media.altText}
          durationSec={media.durationSec}
          onChangeAltText={(altText) => setAltText(media, altText)}
          onOpenOptions={() => showOptions(media, index)}
          onRemove={() => removeMedia(media)}
        />
      )}
    />
  );
}
