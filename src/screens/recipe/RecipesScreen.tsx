import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { CoverImage } from '@/components/knowledge/CoverImage';
import { ListIntro } from '@/components/knowledge/ListIntro';
import { CoverCardsSkeleton } from '@/components/skeleton/WorkSkeleton';
import { Card, EmptyState, Tag, Text } from '@/components/ui';
import type { Recipe } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRecipes } from '@/queries/knowledge/use-knowledge-lists';
import { pluralise } from '@/utils/format';
import { formatMinutes } from '@/utils/knowledge/work-listing';

function RecipeCard({ recipe }: { recipe: Recipe }) {
  const navigation = useAppNavigation();
  return (
    <Card
      className="overflow-hidden p-0"
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    >
      <View className="h-44 flex-row items-end gap-1.5 p-3">
        <CoverImage url={recipe.cover?.url} icon={ChefHat} className="absolute inset-0" />
        <Tag tone="surface" icon={Clock} label={formatMinutes(recipe.totalMinutes)} />
        <Tag tone="surface" icon={UsersRound} label={pluralise(recipe.servings, 'serving')} />
      </View>
      <View className="gap-1 p-3.5">
        <Text variant="heading">{recipe.title}</Text>
        <Text variant="small" color="foreground-muted" numberOfLines={3}>
          {recipe.summary}
        </Text>
      </View>
    </Card>
  );
}

/** Every published recipe, newest first. */
export function RecipesScreen() {
  const query = useRecipes();
  return (
    <Screen>
      <ScreenHeader title="Recipes" />
      <PagedList
        query={query}
        skeleton={<CoverCardsSkeleton />}
        header={<ListIntro text="Cook with hemp and the aromas it shares with your kitchen." />}
        renderItem={({ item }) => <RecipeCard recipe={item} />}
        empty={
          <EmptyState
            icon={ChefHat}
            title="No recipes yet"
            message="New recipes appear here. Pull down to check again."
          />
        }
      />
    </Screen>
  );
}
