import { screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { getAdapters } from '@/adapters';
import { CookingScreen } from '@/screens/recipe/CookingScreen';
import { RecipeScreen } from '@/screens/recipe/RecipeScreen';
import { RecipesScreen } from '@/screens/recipe/RecipesScreen';
import { buildPage } from '@tests/support/fixtures';
import { buildRecipe } from '@tests/support/knowledge-fixtures';
import { mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';
import { pressButton, pressControl } from '@tests/support/user-actions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const route = { params: { recipeId: 'pesto' } };

async function startFirstTimer() {
  await renderScreen(<CookingScreen route={route} />);
  await pressButton('Start timer');
}

beforeEach(() => {
  mockApi.get('/recipes/{id}', buildRecipe({ id: 'pesto' }));
});

it('lists a long recipe in hours and minutes', async () => {
  mockApi.get('/recipes', buildPage([buildRecipe({ totalMinutes: 90 })]));

  await renderScreen(<RecipesScreen />);

  expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
});

it('checks off an ingredient', async () => {
  await renderScreen(<RecipeScreen route={route} />);

  await pressControl('checkbox', /Basil/);

  expect(screen.getByRole('checkbox', { name: /Basil/ })).toBeChecked();
});

it('keeps the screen awake in cooking mode', async () => {
  await renderScreen(<CookingScreen route={route} />);

  await screen.findByText('Toast the seeds.');
  expect(useKeepAwake).toHaveBeenCalled();
});

it('schedules an alarm that does not name the recipe', async () => {
  await startFirstTimer();

  expect(getAdapters().alarms.scheduleAlarm).toHaveBeenCalledWith(
    'pesto:0',
    expect.any(Number),
    'Your kitchen timer is done.',
  );
});

it('cancels the alarm of a paused timer', async () => {
  await startFirstTimer();

  await userEvent.press(screen.getByRole('button', { name: 'Pause' }));

  expect(getAdapters().alarms.cancelAlarm).toHaveBeenCalledWith('pesto:0');
});

it('says to keep the app open when notifications are denied', async () => {
  jest.mocked(getAdapters().alarms.requestPermission).mockResolvedValue(false);

  await startFirstTimer();

  expect(await screen.findByText(/keep Sepal open/)).toBeOnTheScreen();
});
