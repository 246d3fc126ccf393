import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';

interface BackButtonProps {
  /** Draws the button in a dark circle, for use over a picture. */
  onPicture?: boolean;
  /** Replaces going back. */
  onPress?: () => void;
}

/** The arrow that returns to the previous screen. */
export function BackButton({ onPicture, onPress }: BackButtonProps) {
  const navigation = useNavigation();
  const handlePress = onPress ?? (() => navigation.goBack());

  if (onPicture) return <IconButton icon={ArrowLeft} label="Back" variant="overlay" onPress={handlePress} />;
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      variant="plain"
      color="accent"
      className="-ml-1.5 -mr-1"
      onPress={handlePress}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** `large` is for a tab's screen and has no back button. */
  variant?: 'back' | 'large';
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

/** A screen's title row. */
export function ScreenHeader({ title, variant = 'back', onBack, actions, children }: ScreenHeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      {variant === 'back' && <BackButton onPress={onBack} />}
      <View className="flex-1">
        {children ??
          (!!title && (
            <Text
              role="heading"
              variant={variant === 'large' ? 'title' : 'heading'}
              color="accent"
              numberOfLines={2}
            >
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
}
