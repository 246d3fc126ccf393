import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies, useThemeColors, useThemeScheme } from '@/theme';
import { convertToPoint, type MapViewport } from '@/utils/spot/map-camera';

import { RIVERS, TOWNS } from './geography';
import { buildGridPath, buildLandPath, buildRiverPath } from './paths';

const TERRAIN_COLORS = {
  light: {
    water: '#B9D2DE',
    abroad: '#DCE3DE',
    land: '#EDF3EE',
    town: '#DFEAE2',
    line: '#FFFFFF',
    border: '#9DB5A8',
  },
  dark: {
    water: '#1A2C37',
    abroad: '#101312',
    land: '#171B1A',
    town: '#19201D',
    line: '#2A322F',
    border: '#46574F',
  },
};
const KILOMETERS_PER_DEGREE = 111;
const MIN_GRID_ZOOM = 7;
// Keeps a city's name clear of a marker on its center.
const LABEL_OFFSET = 38;

/** Draws countries, rivers and towns for a viewport. */
export function Terrain({ viewport }: { viewport: MapViewport }) {
  const { width, height, zoom } = viewport;
  const colors = TERRAIN_COLORS[useThemeScheme()];
  const labelColor = useThemeColors()['foreground-muted'];
  const towns = TOWNS.filter((town) => zoom >= town.minZoom).map(({ name, lat, lon, radiusKm }) => {
    const center = convertToPoint({ lat, lon }, viewport);
    const edge = convertToPoint({ lat: lat + radiusKm / KILOMETERS_PER_DEGREE, lon }, viewport);
    return { name, ...center, radius: center.y - edge.y };
  });

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.water} />
      <Path
        d={buildLandPath(viewport, false)}
        fill={colors.abroad}
        stroke={colors.line}
        strokeLinejoin="round"
      />
      <Path
        d={buildLandPath(viewport, true)}
        fill={colors.land}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {towns.map(({ name, x, y, radius }) => (
        <Circle key={name} cx={x} cy={y} r={radius} fill={colors.town} />
      ))}
      {zoom >= MIN_GRID_ZOOM && <Path d={buildGridPath(viewport)} stroke={colors.line} strokeOpacity={0.7} />}
      <Path
        d={RIVERS.map((course) => buildRiverPath(course, viewport)).join('')}
        fill="none"
        stroke={colors.water}
        strokeWidth={1.4 ** (zoom - 4)}
        strokeLinecap="round"
      />
      {towns.map(({ name, x, y, radius }) => (
        <Text
          key={name}
          x={x}
          y={radius > 0 ? y + LABEL_OFFSET : y}
          textAnchor="middle"
          fontFamily={radius > 0 ? fontFamilies.semibold : fontFamilies.medium}
          fontSize={11}
          fill={labelColor}
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
}
