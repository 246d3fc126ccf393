import { useSessionStore } from '@/stores/session.store';

export type AccountStage = 'signedOut' | 'onboarding' | 'member';

/** Returns which group of routes the session may open. */
export function useAccountStage(): AccountStage {
  return useSessionStore(({ user }) => {
    if (!user) return 'signedOut';
    return user.onboardingStep === 'done' ? 'member' : 'onboarding';
  });
}
