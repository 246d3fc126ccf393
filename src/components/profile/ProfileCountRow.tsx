import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/utils/format';

import type { ProfileContent } from './profile-props';

interface CountCellProps {
  count?: number;
  singular: string;
  plural: string;
  onPress?: () => void;
}

const CELL_CLASSES = 'min-h-11 min-w-11 grow items-center justify-center';

function CountCell({ count, singular, plural, onPress }: CountCellProps) {
  const content = (
    <>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.3}>
        {count === 1 ? singular : plural}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible className={CELL_CLASSES}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={onPress} className={`${CELL_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

/** A profile's post and follow counts; a follow count opens its list. */
export function ProfileCountRow({ profile: { user, counts } }: { profile: ProfileContent }) {
  const navigation = useAppNavigation();
  const member = { userId: user.id, displayName: user.displayName };

  return (
    <View className="grow flex-row gap-2">
      <CountCell count={counts?.posts} singular="Post" plural="Posts" />
      <CountCell
        count={counts?.followers}
        singular="Follower"
        plural="Followers"
        onPress={() => navigation.push('Follows', { ...member, list: 'followers' })}
      />
      <CountCell
        count={counts?.following}
        singular="Following"
        plural="Following"
        onPress={() => navigation.push('Follows', { ...member, list: 'following' })}
      />
    </View>
  );
}
