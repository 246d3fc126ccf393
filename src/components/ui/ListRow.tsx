import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Switch } from './Switch';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-[46px] flex-row items-center gap-2.5 py-2';
const PRESSABLE_ROW_CLASSES = `${ROW_CLASSES} active:opacity-60`;

interface RowLabelProps {
  title: string;
  /** With a subtitle, the icon is drawn in a soft circle. */
  subtitle?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

function RowLabel({ title, subtitle, icon, destructive, value }: RowLabelProps & { value?: string }) {
  const tone = destructive ? 'danger' : 'primary';
  return (
    <>
      {icon &&
        (subtitle ? <IconBadge icon={icon} tone={tone} /> : <Icon icon={icon} size={20} color={tone} />)}
      <View className="flex-1">
        {/* A value that does not fit beside the title moves below it. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2.5">
          <Text
            variant={subtitle || destructive ? 'bodyStrong' : 'body'}
            color={destructive ? 'danger' : 'foreground'}
            className="shrink"
          >
            {title}
          </Text>
          {!!value && (
            <Text variant="small" color="foreground-muted" numberOfLines={1} className="shrink">
              {value}
            </Text>
          )}
        </View>
        {/* A subtitle without spaces, such as an email address, could only wrap in the middle of a word. */}
        {!!subtitle && (
          <Text
            variant="small"
            color="foreground-muted"
            numberOfLines={subtitle.includes(' ') ? undefined : 1}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

/** A settings or menu row; a button when `onPress` is given. */
export function ListRow({ value, trailing, disabled, onPress, ...labelProps }: ListRowProps) {
  const content = (
    <>
      <RowLabel {...labelProps} value={value} />
      {onPress && trailing === undefined ? (
        <Icon icon={ChevronRight} size={18} color="foreground-muted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" disabled={disabled} onPress={() => onPress()} className={PRESSABLE_ROW_CLASSES}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles a setting. */
export function SwitchRow({ value, disabled, onChange, ...labelProps }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={labelProps.title}
      accessibilityHint={labelProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={PRESSABLE_ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <Switch value={value} />
    </Pressable>
  );
}

interface RadioRowProps extends RowLabelProps {
  selected: boolean;
  onPress: () => void;
}

/** One of several mutually exclusive rows. */
export function RadioRow({ selected, onPress, ...labelProps }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={labelProps.title}
      accessibilityHint={labelProps.subtitle}
      aria-checked={selected}
      onPress={() => onPress()}
      className={PRESSABLE_ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <CheckMark checked={selected} />
    </Pressable>
  );
}
