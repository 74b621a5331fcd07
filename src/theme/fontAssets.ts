import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.serif]: Fraunces_400Regular,
  [FONTS.regular]: Outfit_400Regular,
  [FONTS.medium]: Outfit_500Medium,
  [FONTS.semibold]: Outfit_600SemiBold,
  ...Feather.font,
};
