import type { StaticScreenProps } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';

import { CoverScreen } from '@/components/knowledge/CoverScreen';
import { WorkActions } from '@/components/knowledge/WorkActions';
import { WorkLoader } from '@/components/knowledge/WorkLoader';
import { RecipeContent } from '@/components/recipe/RecipeContent';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRecipe } from '@/queries/knowledge/use-work';
import { createRecipeListing } from '@/utils/knowledge/work-listing';

/** One recipe with its ingredient checklist and the way into cooking mode. */
export function RecipeScreen({ route }: StaticScreenProps<{ recipeId: string }>) {
  const { recipeId } = route.params;
  const navigation = useAppNavigation();
  const query = useRecipe(recipeId);

  return (
    <WorkLoader kind="recipe" query={query}>
      {(recipe) => (
        <CoverScreen
          title={recipe.title}
          coverUrl={recipe.cover?.url}
          renderActions={(variant) => (
            <WorkActions
              work={createRecipeListing(recipe)}
              author={recipe.author}
              bookmarked={recipe.bookmarked}
              variant={variant}
            />
          )}
          footer={
            <Button
              icon={ChefHat}
              label="Start cooking"
              onPress={() => navigation.navigate('Cooking', { recipeId })}
            />
          }
        >
          <RecipeContent recipe={recipe} />
        </CoverScreen>
      )}
    </WorkLoader>
  );
}
