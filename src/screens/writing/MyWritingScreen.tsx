import { useIsFocused } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { ChipRow, EmptyState, IconButton, type ChipOption } from '@/components/ui';
import { LocalDraftCard, OwnWorkCard } from '@/components/writing/OwnWorkCard';
import { WRITER_ROLES } from '@/constants/writing';
import type { WorkStatus } from '@/dtos';
import { useAppNavigation, type AppNavigation } from '@/hooks/use-app-navigation';
import { openWorkEditor } from '@/hooks/writing/open-work-editor';
import { flattenPages } from '@/queries/paged';
import { useOwnWorks } from '@/queries/writing/use-own-works';
import { showActionSheet } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';
import { useWorkDraftStore } from '@/stores/work-draft.store';

const STATUS_OPTIONS: ChipOption<WorkStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Drafts' },
  { value: 'review', label: 'In review' },
  { value: 'returned', label: 'Returned' },
  { value: 'published', label: 'Published' },
  { value: 'unpublished', label: 'Unpublished' },
];

const EMPTY_TEXTS: Record<WorkStatus | 'all', { title: string; message: string }> = {
  all: {
    title: 'Share what you know',
    message: 'Write an article or a recipe. The editors read it before it goes live.',
  },
  draft: { title: 'No drafts', message: 'Whatever you start is saved here as you type.' },
  review: { title: 'Nothing in review', message: 'What you send to the editors waits here.' },
  returned: {
    title: 'Nothing returned',
    message: 'If the editors ask for changes, you’ll find their note here.',
  },
  published: {
    title: 'Nothing published yet',
    message: 'What the editors approve appears here and in Learn.',
  },
  unpublished: {
    title: 'Nothing unpublished',
    message: 'If the editors take something offline, you’ll read why here.',
  },
};

function chooseNewWork(navigation: AppNavigation): void {
  showActionSheet({
    title: 'Write something new',
    actions: [
      { label: 'Article', icon: FileText, onPress: () => openWorkEditor(navigation, 'article') },
      { label: 'Recipe', icon: ChefHat, onPress: () => openWorkEditor(navigation, 'recipe') },
    ],
  });
}

function OwnWorkList() {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<WorkStatus>();
  // Under an open editor, the list would otherwise be fetched after every autosave.
  const query = useOwnWorks(status, useIsFocused());
  const unsavedDrafts = useWorkDraftStore((state) => state.drafts).filter((draft) => draft.isDirty);
  const works = flattenPages(query.data).filter(
    (work) => !unsavedDrafts.some((draft) => draft.revision?.id === work.id),
  );

  return (
    <>
      <ChipRow options={STATUS_OPTIONS} value={status} onChange={setStatus} className="pb-1" />
      <PagedList
        key={status}
        query={query}
        items={works}
        skeleton={<WorkListSkeleton />}
        header={unsavedDrafts.map((draft) => (
          <View key={draft.id} className="pb-3">
            <LocalDraftCard draft={draft} />
          </View>
        ))}
        renderItem={({ item }) => <OwnWorkCard work={item} />}
        empty={
          unsavedDrafts.length === 0 && (
            <EmptyState
              icon={PenLine}
              {...EMPTY_TEXTS[status ?? 'all']}
              action={{ label: 'Start writing', onPress: () => chooseNewWork(navigation) }}
            />
          )
        }
      />
    </>
  );
}

/** An author's articles and recipes by status, below any drafts that are only on this phone. */
export function MyWritingScreen() {
  const navigation = useAppNavigation();
  const isWriter = WRITER_ROLES.includes(useMe().role);
  return (
    <Screen>
      <ScreenHeader
        title="My writing"
        actions={
          isWriter && (
            <IconButton icon={Plus} label="Write something new" onPress={() => chooseNewWork(navigation)} />
          )
        }
      />
      {isWriter ? (
        <OwnWorkList />
      ) : (
        <EmptyState
          icon={PenLine}
          title="Writing is for authors"
          message="The editors invite members to write articles and recipes."
          action={{ label: 'Browse articles', onPress: () => navigation.replace('Articles') }}
        />
      )}
    </Screen>
  );
}
