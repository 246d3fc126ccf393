import ChefHat from 'lucide-react-native/icons/chef-hat';
import Sun from 'lucide-react-native/icons/sun';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CoverImage } from '@/components/knowledge/CoverImage';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { Notice, Text } from '@/components/ui';
import type { Recipe } from '@/dtos';
import { getTimerId } from '@/stores/cooking.store';

import { StepTimerCard } from './StepTimerCard';

/** On a lower window, the picture would push the timer out of view. */
const MIN_WINDOW_HEIGHT_FOR_COVER = 720;

interface CookingStepProps {
  recipe: Recipe;
  stepIndex: number;
  isCurrent: boolean;
}

/** One full-width page of cooking mode. */
export function CookingStep({ recipe, stepIndex, isCurrent }: CookingStepProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const { text, timerSeconds } = recipe.steps[stepIndex];

  return (
    <View aria-hidden={!isCurrent} className="h-full" style={{ width }}>
      <ScrollView>
        <View className="gap-4 px-4 py-3.5">
          {height >= MIN_WINDOW_HEIGHT_FOR_COVER * fontScale && (
            <CoverImage url={recipe.cover?.url} icon={ChefHat} className="h-56 rounded-card" />
          )}
          <Text variant="title" className="my-1 font-semibold leading-9">
            {text}
          </Text>
          {timerSeconds !== undefined && (
            <StepTimerCard timerId={getTimerId(recipe.id, stepIndex)} durationSeconds={timerSeconds} />
          )}
          <View className="gap-2">
            <Notice tone="plain" icon={Sun} message="The screen stays on while you cook." />
            <MedicalNotice />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
