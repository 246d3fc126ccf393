import type { WorkKind } from '@/dtos';

import { useAppNavigation } from './use-app-navigation';

/** Returns a function that opens a published article or recipe. */
export function useOpenWork() {
  const navigation = useAppNavigation();
  return ({ kind, id }: { kind: WorkKind; id: string }) => {
    if (kind === 'recipe') navigation.navigate('Recipe', { recipeId: id });
    else navigation.navigate('Article', { articleId: id });
  };
}
