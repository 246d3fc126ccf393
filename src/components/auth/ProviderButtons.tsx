import { View } from 'react-native';

import type { IdentityProvider } from '@/adapters/identity';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIdentityProviders, useProviderSignIn } from '@/queries/auth/use-provider-sign-in';

const PROVIDER_LABELS: Record<IdentityProvider, string> = { google: 'Google', apple: 'Apple' };

/** One sign-in button for each provider that this device supports. */
export function ProviderButtons() {
  const navigation = useAppNavigation();
  const { data: providers = [] } = useIdentityProviders();
  const signIn = useProviderSignIn((login) => navigation.navigate('ProviderSignUp', { login }));

  if (providers.length === 0) return null;
  return (
    <View className="flex-row gap-2.5">
      {providers.map((provider) => (
        <Button
          key={provider}
          label={PROVIDER_LABELS[provider]}
          variant="onPictureOutline"
          className="flex-1"
          loading={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </View>
  );
}
