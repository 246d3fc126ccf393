import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverHeader, ScreenHeader } from '@/components/containers';
import { BrandProducts } from '@/components/product/BrandProducts';
import { ChipRow, OfflineBanner } from '@/components/ui';
import { useThemeScheme } from '@/theme';

import { MemberPosts } from './MemberPosts';
import type { ProfileContent } from './profile-props';
import { ProfileHeader } from './ProfileHeader';
import { ShopLinks } from './ShopLinks';
import defaultCover from '../../../assets/profile-cover.jpg';

const COVER_HEIGHT = 124;
/** The scroll offset in px at which half of the cover's back button is out of reach. */
const TITLE_BAR_OFFSET = 30;
const BRAND_SECTIONS = [
  { value: 'products', label: 'Products' },
  { value: 'posts', label: 'Posts' },
] as const;

interface ProfileViewProps {
  profile: ProfileContent;
  isTab?: boolean;
  /** `IconButton`s of the `overlay` variant. */
  coverActions: ReactNode;
  onRefresh: () => void;
  primaryButton: ReactNode;
  secondaryButtons: ReactNode;
  /** The blocks between the buttons and the grid. */
  children?: ReactNode;
}

/** Keeps the status bar legible and the way back in reach once the cover has scrolled away. */
function TitleBar({ title }: { title?: string }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useThemeScheme() === 'dark';

  return (
    <View className="absolute inset-x-0 top-0 bg-background" style={{ paddingTop: top }}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {title !== undefined && <ScreenHeader title={title} />}
    </View>
  );
}

/** A whole profile that scrolls as one: cover, header, controls, and posts or a brand's products. */
export function ProfileView({
  profile,
  isTab,
  coverActions,
  onRefresh,
  primaryButton,
  secondaryButtons,
  children,
}: ProfileViewProps) {
  const { user, coverUrl } = profile;
  const [section, setSection] = useState<'products' | 'posts'>('products');
  const [isScrolled, setIsScrolled] = useState(false);
  const isBrand = user.role === 'brand';
  const Grid = isBrand && section === 'products' ? BrandProducts : MemberPosts;

  function selectSection(selected: typeof section) {
    setSection(selected);
    // The other grid starts at its top.
    if (selected !== section) setIsScrolled(false);
  }

  const header = (
    <View className="pb-3">
      <View className="-mx-4 -mt-1">
        <CoverHeader
          url={coverUrl}
          fallbackImage={defaultCover}
          height={COVER_HEIGHT}
          hideBackButton={isTab}
          actions={coverActions}
        />
      </View>
      <View className="gap-3.5">
        <ProfileHeader profile={profile} brandButton={primaryButton} />
        <OfflineBanner />
        <View className="flex-row flex-wrap gap-2.5">
          {!isBrand && primaryButton}
          {secondaryButtons}
        </View>
        {children}
        <ShopLinks profile={profile} />
        {isBrand && (
          <ChipRow
            options={BRAND_SECTIONS}
            value={section}
            onChange={selectSection}
            className="-mx-4 -my-1"
          />
        )}
      </View>
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <Grid
        userId={user.id}
        header={header}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_BAR_OFFSET)}
      />
      {isScrolled && <TitleBar title={isTab ? undefined : user.displayName} />}
    </View>
  );
}
