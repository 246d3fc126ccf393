import { constrainZoom, NO_ZOOM, zoomAroundPoint } from '@/utils/media/zoom';

const viewport = { width: 400, height: 800 };
const squareImage = { width: 1000, height: 1000 };

describe('zoomAroundPoint', () => {
  it('keeps the content under the point in position', () => {
    expect(zoomAroundPoint(NO_ZOOM, 2, { x: 300, y: 400 }, viewport)).toEqual({ scale: 2, x: -100, y: 0 });
  });
});

describe('constrainZoom', () => {
  it('stops a pan at the edge of the image', () => {
    expect(constrainZoom({ scale: 2, x: 900, y: 0 }, squareImage, viewport).x).toBe(200);
  });

  it('centres an axis on which the image is smaller than the viewport', () => {
    expect(constrainZoom({ scale: 1.5, x: 0, y: 80 }, squareImage, viewport).y).toBe(0);
  });
});
