import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

// Onest's files are made by scripts/trim-fonts.mjs.
export const fontFiles: Record<string, FontSource> = {
  Onest_400Regular: require('../../assets/fonts/Onest_400Regular.ttf'),
  Onest_500Medium: require('../../assets/fonts/Onest_500Medium.ttf'),
  Onest_600SemiBold: require('../../assets/fonts/Onest_600SemiBold.ttf'),
  Onest_800ExtraBold: require('../../assets/fonts/Onest_800ExtraBold.ttf'),
  ...Feather.font,
};
