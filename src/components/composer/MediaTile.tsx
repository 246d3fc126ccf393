import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Tag } from '@/components/ui';
import type { MediaType } from '@/dtos';
import { formatDuration } from '@/utils/format-time';
import { findAltTextError } from '@/utils/post/post-validation';

import { AltTextSheet } from './AltTextSheet';

export const MEDIA_TILE_SIZE = { width: 150, height: 190 };
export const MEDIA_TILE_GAP = 10;

/** Names a media item by its type and one-based position: "photo 2". */
export function formatMediaName(type: MediaType, index: number): string {
  return `${type === 'video' ? 'video' : 'photo'} ${index + 1}`;
}

interface MediaTileProps {
  name: string;
  altText: string;
  durationSec?: number;
  picture: ReactNode;
  onChangeAltText: (altText: string) => void;
  onOpenOptions?: () => void;
  onRemove?: () => void;
}

/** One photo or video of a post that is being written or edited. */
export function MediaTile(props: MediaTileProps) {
  const { name, altText, durationSec, picture, onChangeAltText, onOpenOptions, onRemove } = props;
  const [isEditingAltText, setIsEditingAltText] = useState(false);

  return (
    <View style={MEDIA_TILE_SIZE} className="overflow-hidden rounded-card bg-surface-muted">
      {picture}
      {onOpenOptions && (
        <Pressable
          role="button"
          aria-label={`Options for ${name}`}
          onPress={onOpenOptions}
          className="absolute inset-0 active:bg-scrim/10"
        />
      )}
      {durationSec !== undefined && (
        <View className="pointer-events-none absolute left-2 top-2.5">
          <Tag label={formatDuration(durationSec)} icon={Play} tone="overlay" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`${altText ? 'Edit' : 'Add'} alt text for ${name}`}
        onPress={() => setIsEditingAltText(true)}
        className="absolute bottom-0 left-0 min-h-11 justify-end p-2 active:opacity-70"
      >
        {findAltTextError(altText) ? (
          <Tag label="Alt text too long" tone="accent" />
        ) : (
          <Tag label="Alt text" icon={altText ? Check : undefined} tone="overlay" />
        )}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove ${name}`}
          onPress={onRemove}
          className="absolute right-0 top-0 p-2 active:opacity-70"
        >
          <View className="h-7 w-7 items-center justify-center rounded-full bg-scrim/60">
            <Icon icon={X} size={16} color="on-picture" />
          </View>
        </Pressable>
      )}
      <AltTextSheet
        visible={isEditingAltText}
        picture={picture}
        value={altText}
        onChange={onChangeAltText}
        onClose={() => setIsEditingAltText(false)}
      />
    </View>
  );
}
