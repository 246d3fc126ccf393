import Bookmark from 'lucide-react-native/icons/bookmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import { Pressable } from 'react-native';

import { ScreenHeader } from '@/components/containers';
import { Icon, IconButton, Text } from '@/components/ui';
import { WRITER_ROLES } from '@/constants/writing';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** The Learn tab's title with the ways to first aid, bookmarks and search. */
export function LearnHeader() {
  const navigation = useAppNavigation();
  const isWriter = WRITER_ROLES.includes(useMe().role);
  return (
    <>
      <ScreenHeader
        variant="large"
        title="Learn"
        actions={
          <>
            {isWriter && (
              <IconButton
                icon={PenLine}
                label="My writing"
                onPress={() => navigation.navigate('MyWriting')}
              />
            )}
            <IconButton
              icon={LifeBuoy}
              variant="accent"
              label="Someone feels unwell"
              onPress={() => navigation.navigate('FirstAid')}
            />
            <IconButton icon={Bookmark} label="Saved" onPress={() => navigation.navigate('Saved')} />
          </>
        }
      />
      <Pressable
        role="button"
        onPress={() => navigation.navigate('KnowledgeSearch')}
        className="mx-4 mb-2 min-h-[46px] flex-row items-center gap-2.5 rounded-full bg-surface-muted px-4 active:opacity-70"
      >
        <Icon icon={Search} size={20} color="foreground-muted" />
        <Text color="foreground-muted" numberOfLines={1} className="flex-1">
          Search articles and more
        </Text>
      </Pressable>
    </>
  );
}
