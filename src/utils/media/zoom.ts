/** A width and height in pixels. */
export interface Size {
  width: number;
  height: number;
}

/** A scale around the viewport's centre, followed by a translation. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

/** The identity transform. */
export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Changes `zoom` to `scale` so that the content under `point` (viewport coordinates) does not move. */
export function zoomAroundPoint(
  zoom: Zoom,
  scale: number,
  point: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const ratio = scale / zoom.scale;
  const offsetX = point.x - viewport.width / 2;
  const offsetY = point.y - viewport.height / 2;
  return { scale, x: offsetX - (offsetX - zoom.x) * ratio, y: offsetY - (offsetY - zoom.y) * ratio };
}

/** Limits the translation of `zoom` so that an `image` fitted into `viewport` leaves no avoidable gap. */
export function constrainZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const displayScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * displayScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * displayScale - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
