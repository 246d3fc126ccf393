import type { StepTimer } from '@/utils/knowledge/step-timer';

import { createAccountStore } from './account-store';

interface CookingState {
  /** The indexes of the checked ingredients, by recipe id. */
  checkedIngredients: Partial<Record<string, number[]>>;
  /** The started timers, by the result of `getTimerId`. */
  timers: Partial<Record<string, StepTimer>>;
}

/** The member's ingredient checklists and step timers. */
export const useCookingStore = createAccountStore<CookingState>({
  name: 'cooking',
  version: 1,
  initialState: { checkedIngredients: {}, timers: {} },
});

/** Returns the id of the timer of a recipe's step. */
export function getTimerId(recipeId: string, stepIndex: number): string {
  return `${recipeId}:${stepIndex}`;
}

/** Replaces a recipe's checked ingredients; undefined clears them. */
export function setCheckedIngredients(recipeId: string, indexes: number[] | undefined): void {
  useCookingStore.setState((state) => ({
    checkedIngredients: { ...state.checkedIngredients, [recipeId]: indexes },
  }));
}

/** Replaces a timer; undefined removes it. */
export function setStepTimer(timerId: string, timer: StepTimer | undefined): void {
  useCookingStore.setState((state) => ({ timers: { ...state.timers, [timerId]: timer } }));
}

/** Clears a recipe's checklist and its timers, except those that are still running. */
export function clearCookingProgress(recipeId: string): void {
  setCheckedIngredients(recipeId, undefined);
  for (const [timerId, timer] of Object.entries(useCookingStore.getState().timers)) {
    if (timerId.startsWith(recipeId) && timer?.status !== 'running') setStepTimer(timerId, undefined);
  }
}
