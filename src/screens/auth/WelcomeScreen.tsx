import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '@/adapters';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { LightStatusBar } from '@/components/containers';
import { Button, Notice, Text, Wordmark } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSessionStore } from '@/stores/session.store';
import { useThemeColors } from '@/theme';

import welcomeImage from '../../../assets/welcome.jpg';

/** The first screen of a signed-out member. */
export function WelcomeScreen() {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { picture } = useThemeColors();
  const { WelcomeAccessory } = getAdapters();

  return (
    <View className="flex-1 bg-picture">
      <LightStatusBar />
      <Image source={welcomeImage} accessibilityLabel="" contentPosition="top" className="absolute inset-0" />
      <ScrollView bounces={false} contentContainerClassName="grow justify-between">
        <View
          className="flex-row flex-wrap justify-between gap-2 px-4 pt-2"
          style={{ marginTop: insets.top }}
        >
          <Button
            compact
            variant="accent"
            icon={LifeBuoy}
            label="Someone feels unwell"
            onPress={() => navigation.navigate('FirstAid')}
          />
          {WelcomeAccessory && <WelcomeAccessory />}
        </View>
        {/* Keeps the text legible where a short screen or large text moves it over the artwork. */}
        <LinearGradient colors={[`${picture}00`, `${picture}D9`, picture]} locations={[0, 0.2, 1]}>
          <View className="gap-5 px-5 pb-2 pt-16" style={{ marginBottom: insets.bottom }}>
            <WelcomeHeadline />
            <WelcomeActions />
          </View>
        </LinearGradient>
      </ScrollView>
    </View>
  );
}

function WelcomeHeadline() {
  return (
    <View className="gap-2">
      <Wordmark size={56} onPicture />
      <Text variant="title" color="on-picture" role="heading" className="font-semibold">
        {'Good company,\nsound knowledge.'}
      </Text>
      <Text color="on-picture" className="opacity-90">
        {'The cannabis community for adults.\nNothing is sold here.'}
      </Text>
    </View>
  );
}

function WelcomeActions() {
  const navigation = useAppNavigation();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);

  return (
    <View>
      <View className="gap-2.5 pb-2">
        {hasSessionExpired && (
          <Notice tone="primary" title="You’ve been signed out." message="Sign in again to carry on." />
        )}
        <Button
          label="Create account"
          variant="onPicturePrimary"
          onPress={() => navigation.navigate('SignUp')}
        />
        <ProviderButtons />
      </View>
      <Pressable
        role="button"
        className="min-h-11 justify-center active:opacity-60"
        onPress={() => navigation.navigate('SignIn')}
      >
        <Text color="on-picture" className="text-center">
          Already a member?{' '}
          <Text variant="bodyStrong" color="on-picture" className="underline">
            Sign in
          </Text>
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2.5">
        <View className="rounded-full border border-on-picture/50 px-2 py-0.5">
          <Text variant="caption" color="on-picture" className="font-bold">
            18+
          </Text>
        </View>
        <LegalLinks showsContact color="on-picture" variant="caption" />
      </View>
    </View>
  );
}
