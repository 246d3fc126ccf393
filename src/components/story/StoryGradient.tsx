import { LinearGradient } from 'expo-linear-gradient';

import { palettes } from '@/theme';

// A story looks the same in both color schemes.
const { picture, primary, accent } = palettes.light;

/** Fills its parent with the background of a story that has no picture. */
export function StoryGradient() {
  return (
    <LinearGradient
      colors={[picture, primary, accent]}
      locations={[0, 0.55, 1]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      className="absolute inset-0"
    />
  );
}
