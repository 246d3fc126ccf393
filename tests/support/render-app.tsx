import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';
import type { Me } from '@/dtos';
import { restoreSession } from '@/stores/session.store';

import { buildMe } from './fixtures';
import { signInTestUser } from './session';

/** Renders the whole app, for a test that crosses screens. It loads every screen, so prefer `renderScreen`. */
export async function renderApp({ user = buildMe() }: { user?: Me | null } = {}): Promise<void> {
  await (user ? signInTestUser(user) : restoreSession());
  await renderAsync(<App />);
}
