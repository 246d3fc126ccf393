import type { Audience } from '@/dtos';

import { createAccountStore } from './account-store';

const audienceStore = createAccountStore<{ audience: Audience }>({
  name: 'audience',
  version: 1,
  initialState: { audience: 'members' },
});

/** Returns the audience that the member chose last, with which a new post or story starts. */
export function getLastAudience(): Audience {
  return audienceStore.getState().audience;
}

/** Remembers `audience` for the next post or story. */
export function setLastAudience(audience: Audience): void {
  audienceStore.setState({ audience });
}
