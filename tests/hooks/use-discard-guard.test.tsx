import { screen, userEvent } from '@testing-library/react-native';

import { BackButton } from '@/components/containers';
import { Button } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { renderScreen } from '@tests/support/render';

function Editor({ isDirty }: { isDirty: boolean }) {
  const { allowLeave } = useDiscardGuard(isDirty);
  return (
    <>
      <BackButton />
      <Button label="Save" onPress={allowLeave} />
    </>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

it('leaves an unchanged screen without asking', async () => {
  await renderScreen(<Editor isDirty={false} />);

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('stays when the member keeps editing', async () => {
  await renderScreen(<Editor isDirty />);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('leaves when the member discards', async () => {
  await renderScreen(<Editor isDirty />);

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('leaves without asking after allowLeave', async () => {
  await renderScreen(<Editor isDirty />);

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
