import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  clampZoom,
  convertToCoordinates,
  type MapCamera,
  type MapPoint,
  type MapSize,
} from '@/utils/spot/map-camera';

const MOVE_DURATION_MS = 450;

function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  const zoomChange = to.zoom - from.zoom;
  // Most of the ground is covered while zoomed out, which keeps the destination on screen.
  const travel =
    Math.abs(zoomChange) < 0.01 ? progress : (1 - 2 ** (-zoomChange * progress)) / (1 - 2 ** -zoomChange);
  return {
    center: {
      lat: from.center.lat + (to.center.lat - from.center.lat) * travel,
      lon: from.center.lon + (to.center.lon - from.center.lon) * travel,
    },
    zoom: from.zoom + zoomChange * progress,
  };
}

function zoomAroundPoint(camera: MapCamera, size: MapSize, focus: MapPoint, zoomChange: number): MapCamera {
  const zoom = clampZoom(camera.zoom + zoomChange);
  const scale = 2 ** (zoom - camera.zoom);
  const middle = {
    x: focus.x + (size.width / 2 - focus.x) / scale,
    y: focus.y + (size.height / 2 - focus.y) / scale,
  };
  return { center: convertToCoordinates(middle, { ...camera, ...size }), zoom };
}

/** Holds the stand-in's camera, and animates it to each new `target`. */
export function useOutlineCamera(target: MapCamera, size: MapSize) {
  const [camera, setCamera] = useState(target);
  const isMotionReduced = useReducedMotion();

  function animateCamera(destination: MapCamera) {
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime = startTime ?? time;
      const progress = isMotionReduced ? 1 : (time - startTime) / MOVE_DURATION_MS;
      if (progress >= 1) return setCamera(destination);
      setCamera(interpolateCamera(camera, destination, 1 - (1 - progress) ** 3));
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }

  const moveToTarget = useEffectEvent((next: MapCamera) =>
    next === camera ? undefined : animateCamera(next),
  );
  useEffect(() => moveToTarget(target), [target]);

  return {
    camera,
    panBy: ({ x, y }: MapPoint) =>
      setCamera((current) => ({
        center: convertToCoordinates(
          { x: size.width / 2 - x, y: size.height / 2 - y },
          { ...current, ...size },
        ),
        zoom: current.zoom,
      })),
    zoomBy: (focus: MapPoint, zoomChange: number) =>
      setCamera((current) => zoomAroundPoint(current, size, focus, zoomChange)),
    animateZoomIn: (focus: MapPoint) => void animateCamera(zoomAroundPoint(camera, size, focus, 1)),
  };
}
