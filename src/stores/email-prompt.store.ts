import { createAccountStore } from './account-store';

/** Remembers that the member dismissed the prompt to verify their address. */
export const useEmailPromptStore = createAccountStore({
  name: 'email-prompt',
  version: 1,
  initialState: { isDismissed: false },
});

/** Hides the prompt for this account on this phone. */
export function dismissEmailPrompt(): void {
  useEmailPromptStore.setState({ isDismissed: true });
}
