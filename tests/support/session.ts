import type { Me } from '@/dtos';
import { signIn } from '@/stores/session.store';

import { buildMe } from './fixtures';

/** Signs `user` in with the token `token-<id>`. */
export async function signInTestUser(user: Me = buildMe()): Promise<Me> {
  await signIn({ token: `token-${user.id}`, user });
  return user;
}
