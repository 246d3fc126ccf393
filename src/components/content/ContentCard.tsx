import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Pressable, View } from 'react-native';

import { Icon, RemoteImage, Tag, Text } from '@/components/ui';
import type { ContentCard as Card } from '@/dtos';
import { openContent } from '@/hooks/navigation/open-content';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsMediaCovered } from '@/stores/discreet-mode.store';
import { mergeClasses } from '@/theme';

import { CONTENT_KINDS } from './content-kinds';

const toneStyles = {
  surface: { containerClass: 'bg-surface', captionColor: 'accent', titleColor: 'foreground' },
  primary: { containerClass: 'bg-primary', captionColor: 'on-primary', titleColor: 'on-primary' },
} as const;

function Thumbnail({ url, icon }: { url?: string; icon: LucideIcon }) {
  if (url) return <RemoteImage url={url} className="h-12 w-12 rounded-xl" />;
  return (
    <View className="h-12 w-12 items-center justify-center rounded-xl bg-primary-soft">
      <Icon icon={icon} color="primary" />
    </View>
  );
}

interface ContentCardProps {
  card: Card;
  /** Puts a thumbnail beside the text. A card without a picture is always compact. */
  compact?: boolean;
  /** `primary` matches an own chat bubble. */
  tone?: keyof typeof toneStyles;
  /** The aspect ratio of a large card's picture. */
  aspectRatio?: number;
  className?: string;
  onLongPress?: () => void;
}

/** Shared content as its reader may see it: a preview that opens it, or "Not available". */
export function ContentCard({
  card,
  compact,
  tone = 'surface',
  aspectRatio = 2,
  className,
  onLongPress,
}: ContentCardProps) {
  const navigation = useAppNavigation();
  const { preview } = card;
  const { label, icon } = CONTENT_KINDS[card.kind];
  const { containerClass, captionColor, titleColor } = toneStyles[tone];
  const imageUrl = useIsMediaCovered(card.id) ? undefined : preview?.imageUrl;
  const coverUrl = compact ? undefined : imageUrl;
  const caption = preview?.detail ? `${label} · ${preview.detail}` : label;
  const title = preview ? preview.title || `View ${card.kind}` : 'Not available';

  return (
    <Pressable
      role={preview && 'button'}
      disabled={!preview && !onLongPress}
      onPress={preview && (() => openContent(navigation, card))}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: 'Options' }]}
      onAccessibilityAction={onLongPress}
      className={mergeClasses(
        'rounded-bubble p-1.5 active:opacity-80',
        !coverUrl && 'flex-row items-center p-2',
        containerClass,
        className,
      )}
    >
      {coverUrl ? (
        <View className="w-full overflow-hidden rounded-media" style={{ aspectRatio }}>
          <RemoteImage url={coverUrl} className="h-full w-full" />
        </View>
      ) : (
        <Thumbnail url={imageUrl} icon={preview ? icon : EyeOff} />
      )}
      <View className={coverUrl ? 'gap-0.5 p-2' : 'shrink px-2.5 py-0.5'}>
        <View className="flex-row items-center gap-1.5">
          {preview?.promoted && <Tag label="Ad" tone="accent" />}
          <Text variant="caption" color={captionColor} numberOfLines={1} className="shrink">
            {caption}
          </Text>
        </View>
        <Text variant={preview ? 'bodyStrong' : 'body'} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
      </View>
    </Pressable>
  );
}
