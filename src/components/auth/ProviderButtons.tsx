import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIdentityProviders, useProviderSignIn } from '@/queries/auth/use-provider-sign-in';

import { AppleLogo, GoogleLogo } from './ProviderLogos';

// Both vendors' brand rules prescribe this wording beside their logo.
const PROVIDER_CONTENTS = {
  google: { label: 'Continue with Google', logo: <GoogleLogo /> },
  apple: { label: 'Continue with Apple', logo: <AppleLogo /> },
};

/** One sign-in button for each provider that this device supports. */
export function ProviderButtons() {
  const navigation = useAppNavigation();
  const { data: providers = [] } = useIdentityProviders();
  const signIn = useProviderSignIn((login) => navigation.navigate('ProviderSignUp', { login }));

  return providers.map((provider) => (
    <Button
      key={provider}
      {...PROVIDER_CONTENTS[provider]}
      variant="provider"
      loading={signIn.isPending && signIn.variables === provider}
      disabled={signIn.isPending}
      onPress={() => signIn.mutate(provider)}
    />
  ));
}
