import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Icon } from './Icon';

/** The round selection indicator of a row, tile or avatar. */
export function CheckMark({ checked, className }: { checked: boolean; className?: string }) {
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-full',
        checked ? 'bg-primary' : 'border-[1.5px] border-foreground-muted',
        className,
      )}
    >
      {checked && <Icon icon={Check} size={15} color="on-primary" strokeWidth={2.5} />}
    </View>
  );
}
