import type { StaticScreenProps } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp, useReducedMotion } from 'react-native-reanimated';

import { Screen, ScreenFooter } from '@/components/containers';
import { WorkLoader } from '@/components/knowledge/WorkLoader';
import { CookingStep } from '@/components/recipe/CookingStep';
import { IngredientChecklist } from '@/components/recipe/IngredientChecklist';
import { OtherStepTimers } from '@/components/recipe/OtherStepTimers';
import { Button, IconButton, Sheet, StepBar, Text } from '@/components/ui';
import type { Recipe } from '@/dtos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRecipe } from '@/queries/knowledge/use-work';
import { clearCookingProgress } from '@/stores/cooking.store';
import { showToast } from '@/stores/toast.store';

function CookingHeader({ recipe, stepNumber }: { recipe: Recipe; stepNumber: number }) {
  const navigation = useAppNavigation();
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const stepLabel = `Step ${stepNumber} of ${recipe.steps.length}`;
  useAnnouncement(stepLabel);
  return (
    <>
      <View className="flex-row items-center gap-2.5 px-4 py-2">
        <IconButton icon={X} label="Close cooking mode" onPress={() => navigation.goBack()} />
        <View className="flex-1">
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {recipe.title}
          </Text>
          <Text variant="small" color="foreground-muted">
            {stepLabel}
          </Text>
        </View>
        <IconButton icon={ListChecks} label="Ingredients" onPress={() => setIsChecklistOpen(true)} />
      </View>
      <StepBar step={stepNumber} stepCount={recipe.steps.length} className="mx-4 mt-1" />
      <Sheet title="Ingredients" visible={isChecklistOpen} onClose={() => setIsChecklistOpen(false)}>
        <IngredientChecklist recipe={recipe} />
      </Sheet>
    </>
  );
}

function CookingMode({ recipe }: { recipe: Recipe }) {
  // Releasing the lock rejects on Android once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const lastIndex = recipe.steps.length - 1;

  const scrollToStep = (index: number) =>
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });

  function finishCooking() {
    clearCookingProgress(recipe.id);
    showToast('Enjoy your meal!', { tone: 'success' });
    navigation.goBack();
  }

  return (
    <Screen>
      <CookingHeader recipe={recipe} stepNumber={stepIndex + 1} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        // A resized window, as in split screen, would otherwise rest between two steps.
        onContentSizeChange={() => pagerRef.current?.scrollTo({ x: stepIndex * width, animated: false })}
        onScroll={({ nativeEvent }) =>
          setStepIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
        }
      >
        {recipe.steps.map((_, index) => (
          <CookingStep key={index} recipe={recipe} stepIndex={index} isCurrent={index === stepIndex} />
        ))}
      </ScrollView>
      <ScreenFooter>
        <OtherStepTimers recipe={recipe} stepIndex={stepIndex} onSelectStep={scrollToStep} />
        <View className="flex-row gap-2.5">
          <Button
            variant="outline"
            label="Back"
            disabled={stepIndex === 0}
            className="flex-1"
            onPress={() => scrollToStep(stepIndex - 1)}
          />
          <Button
            label={stepIndex < lastIndex ? 'Next step' : 'Finish'}
            className="flex-1"
            onPress={stepIndex < lastIndex ? () => scrollToStep(stepIndex + 1) : finishCooking}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

/** A recipe at one step a page, with timers and the screen kept awake. */
export function CookingScreen({ route }: StaticScreenProps<{ recipeId: string }>) {
  const query = useRecipe(route.params.recipeId);
  return (
    <WorkLoader kind="recipe" query={query}>
      {(recipe) => <CookingMode recipe={recipe} />}
    </WorkLoader>
  );
}
