import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClasses } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneStyles, type ToneStyle } from './tones';

const noticeStyles = {
  ...toneStyles,
  plain: { containerClass: 'px-0 py-0', contentColor: 'foreground-muted' },
} satisfies Record<string, ToneStyle>;

interface NoticeProps {
  message: string;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  icon?: LucideIcon;
  tone?: keyof typeof noticeStyles;
  action?: ButtonAction;
  className?: string;
}

/** An inline note or banner; the `danger` tone is announced as an alert. */
export function Notice({ message, title, icon, tone = 'muted', action, className }: NoticeProps) {
  const { containerClass, contentColor } = noticeStyles[tone];
  const isAlert = tone === 'danger';
  const fullText = title ? `${title} ${message}` : message;
  useAnnouncement(isAlert ? fullText : undefined);

  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2 rounded-field px-3.5 py-3',
        containerClass,
        className,
      )}
    >
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} size={17} color={contentColor} />
      {/* The action moves below a message that would be narrower than its basis. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="small"
          color={contentColor}
          className="shrink grow basis-28"
        >
          {!!title && <Text variant="smallStrong" color={contentColor}>{`${title} `}</Text>}
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-3.5 min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text variant="smallStrong" color={contentColor}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
