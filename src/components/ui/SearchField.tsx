import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { mergeClasses, shadows } from '@/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends BaseInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** Raises the field, for use over a map. */
  floating?: boolean;
}

/** A search pill with a clear button. */
export function SearchField({ floating, className, ...props }: SearchFieldProps) {
  return (
    <View
      className={mergeClasses(
        'min-h-[46px] flex-row items-center gap-2.5 rounded-full pl-4 pr-1',
        floating ? 'bg-surface' : 'bg-surface-muted',
        className,
      )}
      style={floating && shadows.floating}
    >
      <Icon icon={Search} size={20} color="foreground-muted" />
      <BaseInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          compact
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
