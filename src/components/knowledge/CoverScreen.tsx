import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, LightStatusBar, ScreenFooter } from '@/components/containers';
import { OfflineBanner, Scrim, Text } from '@/components/ui';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { layout, mergeClasses, radii } from '@/theme';

import { CoverImage } from './CoverImage';

const COVER_HEIGHT = 244;
const BAR_HEIGHT = 60;
const SOLID_BAR_OFFSET = COVER_HEIGHT - BAR_HEIGHT - radii.sheet;

interface CoverScreenProps {
  title: string;
  coverUrl?: string;
  renderActions: (variant: 'overlay' | 'muted') => ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A page under a full-width cover; its bar stays in place and turns solid once the cover has scrolled away. */
export function CoverScreen({ title, coverUrl, renderActions, footer, children }: CoverScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isBarSolid, setIsBarSolid] = useState(false);

  return (
    <View className="flex-1 bg-background">
      {!isBarSolid && <LightStatusBar />}
      <View
        className={mergeClasses(
          'absolute inset-x-0 top-0 z-10 border-b border-border/0 bg-background/0',
          isBarSolid && 'border-border/60 bg-background',
        )}
        style={{ paddingTop: top }}
      >
        {!isBarSolid && <Scrim edge="top" className="h-28" />}
        <View className="flex-row items-center gap-2 px-4" style={{ height: BAR_HEIGHT }}>
          <BackButton onPicture={!isBarSolid} />
          <Text aria-hidden variant="bodyStrong" numberOfLines={1} className="flex-1">
            {isBarSolid && title}
          </Text>
          {renderActions(isBarSolid ? 'muted' : 'overlay')}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsBarSolid(nativeEvent.contentOffset.y > SOLID_BAR_OFFSET)}
      >
        <View style={{ height: top + COVER_HEIGHT }}>
          <CoverImage url={coverUrl} className="flex-1" />
        </View>
        <View
          className="gap-3 rounded-t-sheet bg-background px-4 pt-5"
          style={{ marginTop: -radii.sheet, paddingBottom: layout.gap + (footer ? 0 : bottomInset) }}
        >
          <OfflineBanner />
          {children}
        </View>
      </ScrollView>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
