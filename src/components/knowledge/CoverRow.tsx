import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

import { CoverImage } from './CoverImage';

interface CoverRowProps {
  title: string;
  /** The line above the title. */
  label: string;
  imageUrl?: string;
  icon?: LucideIcon;
  /** A control beside the row, outside its touch target. */
  trailing?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** A pressable thumbnail with a label, a title and any `children` below them. */
export function CoverRow({ title, label, imageUrl, icon, trailing, onPress, children }: CoverRowProps) {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <CoverImage url={imageUrl} icon={icon} className="h-[76px] w-[76px] self-start rounded-media" />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="accent">
            {label}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {children}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
