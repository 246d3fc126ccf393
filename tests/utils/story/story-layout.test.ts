import { computeStoryLayout, computeTagCentre, computeTagPosition } from '@/utils/story/story-layout';

const INSETS = { top: 0, bottom: 0 };
const TAG_SIZE = { width: 100, height: 44 };
const PORTRAIT_PICTURE = { width: 900, height: 1600 };
const LANDSCAPE_PICTURE = { width: 1600, height: 900 };
const TALL_VIEWPORT = { width: 360, height: 800 };

describe('computeTagCentre', () => {
  it.each([
    ['a 9:16 phone', { width: 360, height: 640 }, { x: 108, y: 160 }],
    ['a tall phone that crops 45 px from each side', TALL_VIEWPORT, { x: 90, y: 200 }],
    ['a tablet that crops 160 px from the top', { width: 720, height: 960 }, { x: 216, y: 160 }],
  ])('keeps a tag at its point of a portrait picture on %s', (_name, viewport, expected) => {
    const layout = computeStoryLayout(PORTRAIT_PICTURE, viewport, INSETS);

    expect(computeTagCentre({ x: 0.3, y: 0.25 }, TAG_SIZE, layout)).toEqual(expected);
  });

  it('keeps the distance between a tag and the centre of a landscape picture on a taller screen', () => {
    const layout = computeStoryLayout(LANDSCAPE_PICTURE, TALL_VIEWPORT, INSETS);

    expect(computeTagCentre({ x: 0.3, y: 0.25 }, TAG_SIZE, layout)).toEqual({ x: 108, y: 400 - 160 });
  });

  it('moves a tag in a cropped corner onto the screen and below the controls', () => {
    const layout = computeStoryLayout(PORTRAIT_PICTURE, TALL_VIEWPORT, { top: 40, bottom: 0 });

    expect(computeTagCentre({ x: 0, y: 0 }, TAG_SIZE, layout)).toEqual({ x: 58, y: 134 });
  });
});

describe('computeTagPosition', () => {
  const layout = computeStoryLayout(PORTRAIT_PICTURE, TALL_VIEWPORT, INSETS);

  it('converts a point on the screen to fractions of the frame', () => {
    expect(computeTagPosition({ x: 90, y: 200 }, layout)).toEqual({ x: 0.3, y: 0.25 });
  });

  it('limits a point outside the frame to the range from 0 to 1', () => {
    expect(computeTagPosition({ x: -200, y: 900 }, layout)).toEqual({ x: 0, y: 1 });
  });
});

describe('computeStoryLayout', () => {
  it('shows a 3:4 photo whole', () => {
    expect(computeStoryLayout({ width: 1200, height: 1600 }, TALL_VIEWPORT, INSETS).contentFit).toBe(
      'contain',
    );
  });
});
