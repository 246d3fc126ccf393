import { useSessionStore } from '@/stores/session.store';

export type AccountStage = 'signedOut' | 'suspended' | 'onboarding' | 'member';

/** Returns which group of routes the session may open. */
export function useAccountStage(): AccountStage {
  return useSessionStore(({ user }) => {
    if (!user) return 'signedOut';
    if (user.suspended) return 'suspended';
    return user.onboardingStep === 'done' ? 'member' : 'onboarding';
  });
}
