import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';

import { Icon, RemoteImage } from '@/components/ui';
import { mergeClasses } from '@/theme';

interface CoverImageProps {
  url?: string;
  icon?: LucideIcon;
  className: string;
}

/** A picture over an icon, which shows when there is no picture or it cannot load. */
export function CoverImage({ url, icon = BookOpen, className }: CoverImageProps) {
  return (
    <View className={mergeClasses('items-center justify-center overflow-hidden bg-primary-soft', className)}>
      <Icon icon={icon} size={28} color="primary" />
      {!!url && <RemoteImage url={url} className="absolute inset-0 bg-transparent" />}
    </View>
  );
}
