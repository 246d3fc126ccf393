import type { ContentRef } from '@/dtos';
import type { AppNavigation } from '@/hooks/use-app-navigation';

/** A screen's navigation object, or the root's ref. */
export type RouteOpener = Pick<AppNavigation, 'navigate'>;

/** Opens the screen that shows the target of a content reference. */
export function openContent(navigation: RouteOpener, { kind, id }: ContentRef): void {
  switch (kind) {
    case 'post':
      return navigation.navigate('Post', { postId: id });
    case 'story':
      return navigation.navigate('Story', { storyId: id });
    case 'spot':
      return navigation.navigate('Spot', { spotId: id });
    case 'article':
      return navigation.navigate('Article', { articleId: id });
    case 'recipe':
      return navigation.navigate('Recipe', { recipeId: id });
    case 'product':
      return navigation.navigate('Product', { productId: id });
  }
}
