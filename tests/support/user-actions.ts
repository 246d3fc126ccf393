import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the button with `name`, and presses it. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
