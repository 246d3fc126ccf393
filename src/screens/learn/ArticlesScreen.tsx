import type { StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { FirstAidCard } from '@/components/first-aid/FirstAidCard';
import { CoverRow } from '@/components/knowledge/CoverRow';
import { ListIntro } from '@/components/knowledge/ListIntro';
import { SectionChips } from '@/components/knowledge/SectionChips';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { Card, EmptyState, IconButton, Text } from '@/components/ui';
import { SECTION_LABELS, TOPIC_SECTIONS, type TopicSection } from '@/constants/knowledge';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useArticles } from '@/queries/knowledge/use-knowledge-lists';
import { createArticleListing } from '@/utils/knowledge/work-listing';

const INTRO_TEXTS: Record<TopicSection | 'all', string> = {
  all: 'Everything from the editors and our authors, newest first.',
  basics: 'The plant, its compounds and the words on a label.',
  health: 'What cannabis does to body and mind, and how to lower the risks.',
  law: 'What is allowed in Germany, in plain words. Not legal advice.',
  safety: 'Adulterants, drug checking, and what to do when something goes wrong.',
  extracts: 'The kinds of extracts, how they differ and where the risks lie.',
};

/** The articles of one section, or of all sections. */
export function ArticlesScreen({ route }: StaticScreenProps<{ section?: TopicSection } | undefined>) {
  const navigation = useAppNavigation();
  // A link can name a section that does not exist.
  const [section, setSection] = useState(TOPIC_SECTIONS.find((value) => value === route.params?.section));
  const query = useArticles(section);
  const openSearch = () => navigation.navigate('KnowledgeSearch');

  return (
    <Screen>
      <ScreenHeader
        title={section ? SECTION_LABELS[section] : 'Articles'}
        actions={<IconButton icon={Search} label="Search" onPress={openSearch} />}
      />
      <SectionChips section={section} onChange={setSection} className="pb-1" />
      <PagedList
        key={section}
        query={query}
        skeleton={<WorkListSkeleton />}
        header={
          <ListIntro text={INTRO_TEXTS[section ?? 'all']}>
            {section === 'safety' && <FirstAidCard />}
          </ListIntro>
        }
        renderItem={({ item }) => (
          <Card className="p-2.5">
            <CoverRow
              {...createArticleListing(item)}
              onPress={() => navigation.navigate('Article', { articleId: item.id })}
            >
              <Text variant="small" color="foreground-muted" numberOfLines={2}>
                {item.summary}
              </Text>
            </CoverRow>
          </Card>
        )}
        empty={
          <EmptyState
            icon={BookOpen}
            title="No articles here yet"
            message="Another section may have what you’re looking for."
            action={{ label: 'Search everything', icon: Search, onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}
