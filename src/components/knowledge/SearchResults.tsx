import type { LucideIcon } from 'lucide-react-native';
import BadgeQuestionMark from 'lucide-react-native/icons/badge-question-mark';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Network from 'lucide-react-native/icons/network';
import SearchX from 'lucide-react-native/icons/search-x';

import { QueryView } from '@/components/containers';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { Card, EmptyState, Text } from '@/components/ui';
import { SECTION_LABELS } from '@/constants/knowledge';
import type { KnowledgeKind, KnowledgeResult, SnippetSegment } from '@/dtos';
import { useAppNavigation, type AppNavigation } from '@/hooks/use-app-navigation';
import { useKnowledgeSearch } from '@/queries/knowledge/use-knowledge-lists';

import { CoverRow } from './CoverRow';

const KIND_STYLES: Record<KnowledgeKind, { label: string; icon: LucideIcon }> = {
  article: { label: 'Article', icon: BookOpen },
  myth: { label: SECTION_LABELS.myth, icon: BadgeQuestionMark },
  video: { label: SECTION_LABELS.video, icon: CirclePlay },
  recipe: { label: 'Recipe', icon: ChefHat },
  terpene: { label: 'Terpene', icon: ChartPie },
  cannabinoid: { label: 'Cannabinoid', icon: Network },
};

function openResult(navigation: AppNavigation, { kind, id }: KnowledgeResult): void {
  if (kind === 'recipe') navigation.navigate('Recipe', { recipeId: id });
  else if (kind === 'terpene') navigation.navigate('AromaWheel', { terpeneId: id });
  else if (kind === 'cannabinoid') navigation.navigate('Cannabinoids', { cannabinoidId: id });
  else navigation.navigate('Article', { articleId: id });
}

function Snippet({ segments }: { segments: SnippetSegment[] }) {
  const plainText = segments.map(({ text }) => text).join('');
  const startsMidSentence = /^[a-z]/.test(plainText);
  const endsMidSentence = /\w$/.test(plainText);
  return (
    <Text variant="small" color="foreground-muted" numberOfLines={4}>
      {startsMidSentence && '…'}
      {segments.map(({ text, highlighted }, index) =>
        highlighted ? (
          <Text key={index} variant="smallStrong" className="bg-accent-soft">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {endsMidSentence && '…'}
    </Text>
  );
}

function ResultCard({ result }: { result: KnowledgeResult }) {
  const navigation = useAppNavigation();
  const { label, icon } = KIND_STYLES[result.kind];
  return (
    <Card className="p-2.5">
      <CoverRow
        title={result.title}
        label={result.section ? SECTION_LABELS[result.section] : label}
        imageUrl={result.imageUrl}
        icon={icon}
        onPress={() => openResult(navigation, result)}
      >
        <Snippet segments={result.snippet} />
      </CoverRow>
    </Card>
  );
}

/** The matches for a non-empty `searchText`, best first, with the matching words highlighted. */
export function SearchResults({ searchText }: { searchText: string }) {
  const query = useKnowledgeSearch(searchText);
  return (
    <QueryView query={query} skeleton={<WorkListSkeleton />}>
      {(results) =>
        results.length > 0 ? (
          results.map((result) => <ResultCard key={result.id} result={result} />)
        ) : (
          <EmptyState
            icon={SearchX}
            title="Nothing found"
            message="Try fewer words, or another word for the same thing."
          />
        )
      }
    </QueryView>
  );
}
