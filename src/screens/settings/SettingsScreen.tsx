import Constants from 'expo-constants';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { CommunitySection } from '@/components/settings/CommunitySection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { SignOutSection } from '@/components/settings/SignOutSection';
import { WellbeingSection } from '@/components/settings/WellbeingSection';
import { Text } from '@/components/ui';

/** Lists the settings. A feature adds its own as a section in `components/settings`. */
export function SettingsScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <AccountSection />
      <PrivacySection />
      <WellbeingSection />
      <AppearanceSection />
      <CommunitySection />
      <AboutSection />
      <SignOutSection />
      <Text variant="caption" color="foreground-muted" className="py-2 text-center">
        Sepal {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
