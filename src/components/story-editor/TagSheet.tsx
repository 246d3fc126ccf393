import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { IconButton, SearchField, Sheet, Tag, Text, UserRow } from '@/components/ui';
import { MAX_STORY_TAG_COUNT } from '@/constants/story';
import type { StoryTag, UserSummary } from '@/dtos';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { flattenPages } from '@/queries/paged';
import { usePeopleSearch } from '@/queries/people/use-people';

// Few enough to fit above the keyboard; a longer search term narrows them.
const MAX_RESULT_COUNT = 4;

interface TagListProps {
  tags: StoryTag[];
  onAdd: (user: UserSummary) => void;
  onRemove: (targetId: string) => void;
}

function SheetHint({ message }: { message: string }) {
  return (
    <Text variant="small" color="foreground-muted" className="px-4 py-3 text-center">
      {message}
    </Text>
  );
}

function SearchResults({ term, tags, onAdd }: Omit<TagListProps, 'onRemove'> & { term: string }) {
  const query = usePeopleSearch(useDebouncedValue(term));
  const users = flattenPages(query.data)
    .map((person) => person.user)
    .filter((user) => tags.every((tag) => tag.targetId !== user.id))
    .slice(0, MAX_RESULT_COUNT);

  if (users.length === 0) {
    return (
      <QueryView query={query} skeleton={<RowSkeleton rowCount={3} />}>
        {() => (
          <SheetHint message={`No one else matches “${term}”. Check the spelling, or try their handle.`} />
        )}
      </QueryView>
    );
  }
  return users.map((user) => (
    <UserRow
      key={user.id}
      user={user}
      trailing={user.role === 'brand' && <Tag tone="accent" label="Brand" />}
      onPress={() => onAdd(user)}
    />
  ));
}

function TagSearch({ tags, onAdd, onRemove }: TagListProps) {
  const [text, setText] = useState('');
  const term = text.trim();
  const isFull = tags.length >= MAX_STORY_TAG_COUNT;

  return (
    <View className="min-h-72 gap-3">
      {!isFull && <SearchField placeholder="Search members and brands" value={text} onChangeText={setText} />}
      {term && !isFull ? (
        <SearchResults term={term} tags={tags} onAdd={onAdd} />
      ) : (
        <View>
          <View className="flex-row flex-wrap gap-2">
            {tags.map(({ targetId, handle }) => (
              <View
                key={targetId}
                className="max-w-full flex-row items-center rounded-full bg-primary-soft pl-4"
              >
                <Text variant="smallStrong" color="primary" numberOfLines={1} className="-mr-1.5 shrink">
                  @{handle}
                </Text>
                <IconButton
                  compact
                  variant="plain"
                  color="primary"
                  icon={X}
                  label={`Remove @${handle}`}
                  onPress={() => onRemove(targetId)}
                />
              </View>
            ))}
          </View>
          <SheetHint
            message={
              isFull
                ? 'That’s all the tags a story can hold. Remove one to add another.'
                : 'We tell everyone you tag, as long as they can see your story.'
            }
          />
        </View>
      )}
    </View>
  );
}

/** Finds a member or brand to tag, and lists the story's tags for removal. */
export function TagSheet({
  visible,
  onClose,
  ...listProps
}: TagListProps & { visible: boolean; onClose: () => void }) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Tag someone"
      trailing={<Tag label={`${listProps.tags.length} of ${MAX_STORY_TAG_COUNT}`} />}
    >
      <TagSearch {...listProps} />
    </Sheet>
  );
}
