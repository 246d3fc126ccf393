import { act, screen, userEvent } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { AccessibilityInfo } from 'react-native';

import { Text } from '@/components/ui';
import { showActionSheet } from '@/stores/action-sheet.store';
import { confirm } from '@/stores/dialog.store';
import { showToast } from '@/stores/toast.store';
import { renderScreen } from '@tests/support/render';

async function openDialog() {
  const onResult = jest.fn();
  await act(async () => void confirm({ title: 'Delete this post?', confirmLabel: 'Delete' }).then(onResult));
  return onResult;
}

beforeEach(() => renderScreen(<Text>Content</Text>));

describe('confirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const onResult = await openDialog();

    await userEvent.press(screen.getByRole('button', { name }));

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it('announces its title to a screen reader', async () => {
    await openDialog();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Delete this post?');
  });

  it('cancels a dialog that another one replaces', async () => {
    const onResult = await openDialog();

    await openDialog();

    expect(onResult).toHaveBeenCalledWith(false);
  });

  it('cancels the dialog when the provider unmounts', async () => {
    const onResult = await openDialog();

    await screen.unmountAsync();

    expect(onResult).toHaveBeenCalledWith(false);
  });

  it('hides the screen behind it from screen readers', async () => {
    await openDialog();

    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });
});

describe('showActionSheet', () => {
  it('runs the chosen action once on a double press', async () => {
    const onPress = jest.fn();
    act(() => showActionSheet({ title: 'Post', actions: [{ label: 'Edit', icon: Pencil, onPress }] }));
    const editButton = await screen.findByRole('button', { name: 'Edit' });

    await userEvent.press(editButton);
    await userEvent.press(editButton);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('showToast', () => {
  it('runs its action', async () => {
    const onPress = jest.fn();
    act(() => showToast('Removed', { action: { label: 'Undo', onPress } }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('disappears after its timeout', async () => {
    jest.useFakeTimers();
    act(() => showToast('Saved'));
    const toast = screen.getByText('Saved');

    await act(async () => jest.runOnlyPendingTimersAsync());

    expect(toast).not.toBeOnTheScreen();
  });
});
