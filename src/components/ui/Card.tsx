import { Pressable, View, type ViewProps } from 'react-native';

import { mergeClasses, shadows } from '@/theme';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

/** A rounded surface; a button when `onPress` is given. */
export function Card({ onPress, className, style, ...props }: CardProps) {
  const cardClasses = mergeClasses(
    'rounded-card bg-surface p-3.5',
    onPress && 'active:opacity-70',
    className,
  );
  const cardStyle = [shadows.card, style];

  if (!onPress) return <View className={cardClasses} style={cardStyle} {...props} />;
  return (
    <Pressable role="button" onPress={() => onPress()} className={cardClasses} style={cardStyle} {...props} />
  );
}
