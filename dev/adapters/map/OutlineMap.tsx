import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '@/adapters/map';
import { Text } from '@/components/ui';
import { convertToCoordinates, convertToPoint } from '@/utils/spot/map-camera';

import { Terrain } from './Terrain';
import { useOutlineCamera } from './use-outline-camera';

/** While this storage key has a value, the map reports that its tiles failed. */
const TILE_FAILURE_KEY = 'dev/map-tiles-fail';
const MARKER_FRAME_SIZE = 120;
const WHEEL_PIXELS_PER_ZOOM = 200;

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  markerFrame: {
    position: 'absolute',
    width: MARKER_FRAME_SIZE,
    height: MARKER_FRAME_SIZE,
    margin: -MARKER_FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  attribution: { position: 'absolute', left: 16, fontSize: 10, pointerEvents: 'none' },
});

/** Stands in for Mapbox with a drawn map that needs no account and no tiles. */
export function OutlineMap(props: MapViewProps) {
  const { target, markers = [], isStatic, bottomInset = 0, onPress, onLongPress } = props;
  const containerRef = useRef<View>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, panBy, zoomBy, animateZoomIn } = useOutlineCamera(target, size);
  const viewport = { ...camera, ...size };

  const reportCamera = useEffectEvent(() => props.onCameraChange?.(camera));
  useEffect(() => reportCamera(), [camera]);

  const reportLoad = useEffectEvent((hasFailed: boolean) =>
    hasFailed ? props.onLoadError?.() : props.onLoad?.(),
  );
  useEffect(
    () => void AsyncStorage.getItem(TILE_FAILURE_KEY).then((value) => reportLoad(value !== null)),
    [],
  );

  const zoomByWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    event.preventDefault();
    zoomBy({ x: event.clientX - left, y: event.clientY - top }, -event.deltaY / WHEEL_PIXELS_PER_ZOOM);
  });
  useEffect(() => {
    const element: unknown = containerRef.current;
    if (isStatic || Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const handleWheel = (event: WheelEvent) => zoomByWheel(event, element.getBoundingClientRect());
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [isStatic]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(() => onPress?.());
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDelay(200).onStart(animateZoomIn);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((point) => onLongPress?.(convertToCoordinates(point, viewport)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => zoomBy({ x: focalX, y: focalY }, Math.log2(scaleChange)));
  const gesture = isStatic
    ? tap
    : Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, Gesture.Exclusive(doubleTap, tap));

  return (
    <View
      ref={containerRef}
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <GestureDetector gesture={gesture} touchAction={isStatic ? 'pan-y' : 'none'}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <Terrain viewport={viewport} />
        </View>
      </GestureDetector>
      {markers.map(({ key, coordinates, element }) => {
        const { x, y } = convertToPoint(coordinates, viewport);
        return (
          <View key={key} style={[styles.markerFrame, { left: x, top: y }]}>
            {element}
          </View>
        );
      })}
      <Text
        variant="caption"
        color="foreground-muted"
        className="rounded-full bg-surface px-2"
        style={[styles.attribution, { bottom: bottomInset + 4 }]}
      >
        Natural Earth
      </Text>
    </View>
  );
}
