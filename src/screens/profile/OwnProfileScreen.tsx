import { OwnProfile } from '@/components/profile/OwnProfile';

/** The Profile tab. */
export function OwnProfileScreen() {
  return <OwnProfile isTab />;
}
