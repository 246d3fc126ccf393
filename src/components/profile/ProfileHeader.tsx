import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProfileStoryAvatar } from '@/components/story/ProfileStoryAvatar';
import { Tag, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInterests } from '@/queries/profile/use-interests';
import { useMe } from '@/stores/session.store';
import { pluralise } from '@/utils/format';

import type { ProfileContent } from './profile-props';
import { ProfileCountRow } from './ProfileCountRow';

const ROLE_LABELS = { author: 'Author', brand: 'Brand', moderator: 'Sepal team' };

/** Shows the interests that the viewer shares in the primary tone. */
function InterestTags({ interestIds }: { interestIds: string[] }) {
  const ownInterestIds = useMe().interests;
  const interests = useInterests().data?.filter(({ id }) => interestIds.includes(id));

  return (
    <View className="mt-1 min-h-[22px] flex-row flex-wrap gap-1.5">
      {interests?.map(({ id, name }) => (
        <Tag key={id} label={name} tone={ownInterestIds.includes(id) ? 'primary' : 'muted'} />
      ))}
    </View>
  );
}

function FollowersLink({ profile: { user, counts } }: { profile: ProfileContent }) {
  const navigation = useAppNavigation();
  if (!counts) return null;

  return (
    <>
      {' · '}
      <Text
        role="link"
        variant="smallStrong"
        color="primary"
        onPress={() =>
          navigation.push('Follows', { userId: user.id, displayName: user.displayName, list: 'followers' })
        }
      >
        {pluralise(counts.followers, 'follower')}
      </Text>
    </>
  );
}

interface ProfileHeaderProps {
  profile: ProfileContent;
  /** Stands beside a brand's avatar, where a member has their counts. */
  brandButton: ReactNode;
}

/** A member's avatar, which overlaps the cover above it, with their counts, name, bio and interests. */
export function ProfileHeader({ profile, brandButton }: ProfileHeaderProps) {
  const { user, bio, level, interests } = profile;
  const isBrand = user.role === 'brand';

  return (
    <View className="gap-1">
      <View className="-ml-1 -mt-9 mb-1 flex-row flex-wrap items-end gap-x-2">
        <View className={isBrand ? 'rounded-[26px] bg-background p-1' : 'rounded-full bg-background p-1'}>
          <ProfileStoryAvatar user={user} size={84} radius={isBrand ? 22 : undefined} />
        </View>
        {isBrand ? (
          <View className="flex-1 items-end pb-1">{brandButton}</View>
        ) : (
          <ProfileCountRow profile={profile} />
        )}
      </View>
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="heading" className="shrink">
            {user.displayName}
          </Text>
          {user.role !== 'member' && <Tag icon={BadgeCheck} label={ROLE_LABELS[user.role]} />}
        </View>
        <Text variant="small" color="foreground-muted">
          @{user.handle}
          {isBrand ? <FollowersLink profile={profile} /> : ` · Level ${level}`}
        </Text>
      </View>
      {bio !== '' && <Text>{bio}</Text>}
      {!isBrand && <InterestTags interestIds={interests} />}
    </View>
  );
}
