import type { Session } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { isApiError } from '@/services/api-error';
import { signIn } from '@/stores/session.store';

/** Returns a function that awaits a sign-up request, then signs in or replaces the form with the age refusal. */
export function useCompleteSignUp() {
  const navigation = useAppNavigation();

  return (request: Promise<Session>) =>
    request.then(signIn, (error: unknown) => {
      if (!isApiError(error, 'under_age')) throw error;
      navigation.replace('AgeRefusal');
    });
}
