import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: ButtonAction;
  className?: string;
}

/** A section's heading with an optional link, such as "See all". */
export function SectionHeading({ title, action, className }: SectionHeadingProps) {
  return (
    <View className={mergeClasses('flex-row items-center gap-3', className)}>
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {action && <Button variant="text" compact {...action} />}
    </View>
  );
}
