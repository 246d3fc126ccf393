import { View, type AccessibilityProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RemoteImage } from '@/components/ui';
import type { Media } from '@/dtos';
import { constrainZoom, NO_ZOOM, zoomAroundPoint, type Size, type Zoom } from '@/utils/media/zoom';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps extends AccessibilityProps {
  media: Media;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A photo that zooms by pinch or double tap, and pans within its edges while zoomed. */
export function ZoomableImage({ media, viewport, isZoomed, onZoomChange, ...props }: ZoomableImageProps) {
  const zoom = useSharedValue(NO_ZOOM);
  const imageSize = { width: media.width, height: media.height };

  const settleZoom = (targetZoom: Zoom) => {
    'worklet';
    zoom.set(withTiming(constrainZoom(targetZoom, imageSize, viewport)));
    scheduleOnRN(onZoomChange, targetZoom.scale > 1);
  };

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(zoomAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => settleZoom(zoom.get()));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      settleZoom(isZoomed ? NO_ZOOM : zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport));
    });

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View accessible role="img" style={viewport} {...props}>
        <Animated.View pointerEvents="none" style={[viewport, imageStyle]}>
          <RemoteImage url={media.url} contentFit="contain" allowDownscaling={false} className="flex-1" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
