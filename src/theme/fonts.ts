import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_400Regular_Italic } from '@expo-google-fonts/montserrat/400Regular_Italic';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

import { fontFamilies } from './tokens';

/** The font file of each font family, for `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: Montserrat_400Regular,
  [fontFamilies.italic]: Montserrat_400Regular_Italic,
  [fontFamilies.medium]: Montserrat_500Medium,
  [fontFamilies.semibold]: Montserrat_600SemiBold,
  [fontFamilies.bold]: Montserrat_700Bold,
};
