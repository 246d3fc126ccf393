import { FirstAidGuideScreen } from '@/screens/first-aid/FirstAidGuideScreen';
import { FirstAidScreen } from '@/screens/first-aid/FirstAidScreen';
import { AromaWheelScreen } from '@/screens/learn/AromaWheelScreen';
import { ArticleScreen } from '@/screens/learn/ArticleScreen';
import { ArticlesScreen } from '@/screens/learn/ArticlesScreen';
import { CannabinoidsScreen } from '@/screens/learn/CannabinoidsScreen';
import { KnowledgeSearchScreen } from '@/screens/learn/KnowledgeSearchScreen';
import { MythsScreen } from '@/screens/learn/MythsScreen';
import { SavedScreen } from '@/screens/learn/SavedScreen';
import { VideoSeriesScreen } from '@/screens/learn/VideoSeriesScreen';
import { CookingScreen } from '@/screens/recipe/CookingScreen';
import { RecipeScreen } from '@/screens/recipe/RecipeScreen';
import { RecipesScreen } from '@/screens/recipe/RecipesScreen';

import { horizontalDragOptions, modalOptions } from '../screen-options';

/** The routes for reading the knowledge area. */
export const learnRoutes = {
  Articles: { screen: ArticlesScreen, linking: 'articles' },
  Article: { screen: ArticleScreen, linking: 'articles/:articleId' },
  Myths: { screen: MythsScreen, linking: 'learn/myths' },
  VideoSeries: { screen: VideoSeriesScreen, linking: 'learn/videos' },
  AromaWheel: { screen: AromaWheelScreen, linking: 'learn/aromas', options: horizontalDragOptions },
  Cannabinoids: { screen: CannabinoidsScreen, linking: 'learn/cannabinoids' },
  KnowledgeSearch: { screen: KnowledgeSearchScreen, linking: 'learn/search' },
  Saved: { screen: SavedScreen, linking: 'saved' },
  Recipes: { screen: RecipesScreen, linking: 'recipes' },
  Recipe: { screen: RecipeScreen, linking: 'recipes/:recipeId' },
  Cooking: { screen: CookingScreen, linking: 'recipes/:recipeId/cooking', options: modalOptions },
};

/** The first-aid routes, which open with or without an account. */
export const firstAidRoutes = {
  FirstAid: { screen: FirstAidScreen, linking: 'first-aid' },
  FirstAidGuide: { screen: FirstAidGuideScreen, linking: 'first-aid/:guideId' },
};
