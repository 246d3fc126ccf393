import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RemoteImage, Scrim } from '@/components/ui';

import { LightStatusBar } from './LightStatusBar';
import { BackButton } from './ScreenHeader';

interface CoverHeaderProps {
  /** Without a picture, the header has the primary color. */
  url?: string;
  /** A bundled picture for when there is no `url`. */
  fallbackImage?: number;
  /** The height in px below the status bar. */
  height?: number;
  hideBackButton?: boolean;
  /** `IconButton`s of the `overlay` variant. */
  actions?: ReactNode;
}

/** A picture that extends under the status bar and carries the screen's back button and actions. */
export function CoverHeader({ url, fallbackImage, height = 124, hideBackButton, actions }: CoverHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-primary" style={{ height: top + height }}>
      <LightStatusBar />
      {!!url && <RemoteImage url={url} className="absolute inset-0" />}
      {!url && !!fallbackImage && (
        <Image source={fallbackImage} accessibilityLabel="" className="absolute inset-0" />
      )}
      <Scrim edge="top" className="h-24" />
      <View className="flex-row gap-2 px-4 py-2" style={{ marginTop: top }}>
        <View className="flex-1">{!hideBackButton && <BackButton onPicture />}</View>
        {actions}
      </View>
    </View>
  );
}
