import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UserSummary } from '@/dtos';

/** The signed-in moderator. */
export interface StaffSession {
  token: string;
  email: string;
  user: UserSummary;
}

interface SessionState {
  session: StaffSession | null;
  /** Whether the server has refused the token. The page stays mounted, so that unsaved input survives. */
  isExpired: boolean;
}

/** The session. It is kept in sessionStorage, so that a staff token does not outlast its tab. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, isExpired: false }), {
    name: 'sepal-console/session',
    version: 1,
    storage: createJSONStorage(() => sessionStorage),
  }),
);
