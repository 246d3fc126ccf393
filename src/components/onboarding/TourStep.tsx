import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollScreen } from '@/components/containers';
import { Button, IconBadge, Text } from '@/components/ui';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { mergeClasses } from '@/theme';

import type { OnboardingStepProps } from './step-props';
import { TOUR_SLIDES } from './tour-slides';

const IMAGE_HEIGHT_RATIO = 0.42;

/** Swipeable pages that introduce the app; finishing or skipping them ends onboarding. */
export function TourStep({ header }: OnboardingStepProps) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const { mutate: updateProfile, isPending } = useUpdateProfile();

  const finishTour = () => updateProfile({ onboardingStep: 'done' });
  const showNextSlide = () =>
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });

  const footer =
    slideIndex >= TOUR_SLIDES.length - 1 ? (
      <Button label="Start exploring" loading={isPending} onPress={finishTour} />
    ) : (
      <View className="flex-row gap-3">
        <Button label="Skip" variant="soft" className="flex-1" loading={isPending} onPress={finishTour} />
        <Button label="Next" className="flex-[2]" onPress={showNextSlide} />
      </View>
    );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View className="-mx-4 grow justify-center gap-6">
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          className="grow-0"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {TOUR_SLIDES.map((slide) => (
            <TourSlide key={slide.title} {...slide} />
          ))}
        </ScrollView>
        <PageIndicator activeIndex={slideIndex} />
      </View>
    </ScrollScreen>
  );
}

function TourSlide({ title, message, image, icon }: (typeof TOUR_SLIDES)[number]) {
  const { width, height } = useWindowDimensions();

  return (
    <View className="items-center gap-2 px-4" style={{ width }}>
      <View className="w-full overflow-hidden rounded-sheet" style={{ height: height * IMAGE_HEIGHT_RATIO }}>
        <Image source={image} accessibilityLabel="" className="size-full" />
      </View>
      <View className="-mt-10 rounded-full bg-background p-1.5">
        <IconBadge icon={icon} size={52} />
      </View>
      <Text variant="title" color="accent" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="foreground-muted" className="px-2 text-center">
        {message}
      </Text>
    </View>
  );
}

function PageIndicator({ activeIndex }: { activeIndex: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${activeIndex + 1} of ${TOUR_SLIDES.length}`}
      className="flex-row justify-center gap-1.5"
    >
      {TOUR_SLIDES.map(({ title }, index) => (
        <View
          key={title}
          className={mergeClasses(
            'h-2 w-2 rounded-full bg-border',
            index === activeIndex && 'w-6 bg-primary',
          )}
        />
      ))}
    </View>
  );
}
