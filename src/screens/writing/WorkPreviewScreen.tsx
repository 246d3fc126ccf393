import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { ArticleContent } from '@/components/knowledge/ArticleContent';
import { CoverScreen } from '@/components/knowledge/CoverScreen';
import { RecipeContent } from '@/components/recipe/RecipeContent';
import { Tag } from '@/components/ui';
import { ClosedDraft } from '@/components/writing/ClosedDraft';
import type { Article, Recipe } from '@/dtos';
import { useMe } from '@/stores/session.store';
import { useWorkDraft, type WorkDraft } from '@/stores/work-draft.store';
import { createWorkContent } from '@/utils/writing/work-form';

const WORDS_PER_MINUTE = 200;

function buildPreview({ id, form }: WorkDraft, byline: string, timestamp: string): Article & Recipe {
  const { title, summary, body, verdict, section = 'basics' } = form;
  const { steps, totalMinutes = 0, servings = 0 } = createWorkContent(form);
  return {
    ...form,
    id,
    title: title.trim() || 'Untitled',
    byline,
    status: 'visible',
    bookmarked: false,
    publishedAt: timestamp,
    updatedAt: timestamp,
    section,
    myth: section === 'myth' && verdict ? { claim: title, verdict, reason: summary } : undefined,
    readingMinutes: Math.ceil(body.trim().split(/\s+/).length / WORDS_PER_MINUTE),
    steps,
    totalMinutes,
    servings,
  };
}

/** A draft as readers would see it. */
export function WorkPreviewScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const me = useMe();
  const draft = useWorkDraft(route.params.draftId);
  const [timestamp] = useState(() => new Date().toISOString());
  if (!draft) return <ClosedDraft />;

  const author = me.handle ? { ...me, handle: me.handle } : undefined;
  const preview = { ...buildPreview(draft, me.displayName, timestamp), author };
  return (
    <CoverScreen
      title={preview.title}
      coverUrl={preview.cover?.url}
      renderActions={(variant) => <Tag tone={variant} icon={Eye} label="Preview" />}
    >
      {draft.kind === 'recipe' ? <RecipeContent recipe={preview} /> : <ArticleContent article={preview} />}
    </CoverScreen>
  );
}
