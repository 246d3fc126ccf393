import { useMutation, useQuery } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import type { IdentityProvider } from '@/adapters/identity';
import { isApiError } from '@/services/api-error';
import { createNonce, logInWithProvider, type ProviderLogin } from '@/services/auth.service';
import { showErrorToast } from '@/services/error-toast';
import { signIn } from '@/stores/session.store';

/** Lists the providers that this device supports. */
export function useIdentityProviders() {
  return useQuery({
    queryKey: ['identity-providers'],
    queryFn: () => getAdapters().identity.listProviders(),
    staleTime: Infinity,
  });
}

/** Signs in through a provider. `onNewIdentity` receives the login to repeat with a birth date. */
export function useProviderSignIn(onNewIdentity: (login: ProviderLogin) => void) {
  async function signInWithProvider(provider: IdentityProvider) {
    const { nonce } = await createNonce();
    const credential = await getAdapters().identity.requestCredential(provider, nonce);
    if (!credential) return;

    const login = { provider, nonce, ...credential };
    await logInWithProvider(login).then(signIn, (error: unknown) => {
      if (!isApiError(error, 'birth_date_required')) throw error;
      onNewIdentity(login);
    });
  }

  return useMutation({ mutationFn: signInWithProvider, onError: showErrorToast });
}
