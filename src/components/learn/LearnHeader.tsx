import Bookmark from 'lucide-react-native/icons/bookmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Search from 'lucide-react-native/icons/search';
import { Pressable } from 'react-native';

import { ScreenHeader } from '@/components/containers';
import { Icon, IconButton, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The Learn tab's title with the ways to first aid, bookmarks and search. */
export function LearnHeader() {
  const navigation = useAppNavigation();
  return (
    <>
      <ScreenHeader
        variant="large"
        title="Learn"
        actions={
          <>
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
          Search articles, recipes, terpenes
        </Text>
      </Pressable>
    </>
  );
}
