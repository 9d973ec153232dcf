// Each weight by its own path: the package's root would bundle all nine.
import Feather from '@expo/vector-icons/Feather';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';

export const fontFiles = {
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_800ExtraBold,
  ...Feather.font,
};
