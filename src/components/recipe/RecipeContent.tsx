import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { Byline } from '@/components/knowledge/Byline';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { NumberedStep } from '@/components/knowledge/NumberedStep';
import { SourceList } from '@/components/knowledge/SourceList';
import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { RowGroup, SectionHeading, Tag, Text } from '@/components/ui';
import { Markdown } from '@/components/ui/Markdown';
import type { Recipe } from '@/dtos';
import { pluralise } from '@/utils/format';
import { formatCountdown } from '@/utils/knowledge/step-timer';
import { formatMinutes } from '@/utils/knowledge/work-listing';

import { IngredientChecklist } from './IngredientChecklist';

/** Everything below the cover of a recipe. A time or serving count of 0, as in a draft, is left out. */
export function RecipeContent({ recipe }: { recipe: Recipe }) {
  const { totalMinutes, servings } = recipe;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Tag tone="accent" label="Recipe" />
        {totalMinutes > 0 && <Tag icon={Clock} label={formatMinutes(totalMinutes)} />}
        {servings > 0 && <Tag icon={UsersRound} label={pluralise(servings, 'serving')} />}
        <ContentStatusTag status={recipe.status} />
      </View>
      <Text role="heading" variant="title">
        {recipe.title}
      </Text>
      <Text color="foreground-muted">{recipe.summary}</Text>
      <Byline {...recipe} />
      <MedicalNotice tone="muted" />

      <SectionHeading title="Ingredients" className="mt-2" />
      <RowGroup>
        <IngredientChecklist recipe={recipe} />
      </RowGroup>

      <SectionHeading title="Steps" className="mt-2" />
      {recipe.steps.map(({ text, timerSeconds }, index) => (
        <NumberedStep key={index} number={index + 1}>
          <Text variant="article">{text}</Text>
          {timerSeconds !== undefined && (
            <Tag tone="accent" icon={Timer} label={formatCountdown(timerSeconds)} />
          )}
        </NumberedStep>
      ))}

      {recipe.body !== '' && (
        <>
          <SectionHeading title="Notes" className="mt-2" />
          <Markdown>{recipe.body}</Markdown>
        </>
      )}
      <SourceList sources={recipe.sources} />
    </>
  );
}
