import { format } from 'date-fns/format';
import Sprout from 'lucide-react-native/icons/sprout';
import { Pressable, View } from 'react-native';

import { Avatar, IconBadge, Text } from '@/components/ui';
import type { Article } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const ROW_CLASSES = 'flex-row items-center gap-2.5';

type BylineProps = Pick<Article, 'byline' | 'author' | 'updatedAt'> & { readingMinutes?: number };

/** Who wrote a work and when; opens the author's profile if there is one. */
export function Byline({ byline, author, updatedAt, readingMinutes }: BylineProps) {
  const navigation = useAppNavigation();
  const content = (
    <>
      {author ? <Avatar name={author.displayName} url={author.avatarUrl} /> : <IconBadge icon={Sprout} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{byline}</Text>
        <Text variant="small" color="foreground-muted">
          {readingMinutes !== undefined && `${readingMinutes} min read · `}
          {`Updated ${format(updatedAt, 'MMM\u00A0yyyy')}`}
        </Text>
      </View>
    </>
  );

  if (!author) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      className={`${ROW_CLASSES} active:opacity-70`}
      onPress={() => navigation.navigate('Profile', { handle: author.handle })}
    >
      {content}
    </Pressable>
  );
}
