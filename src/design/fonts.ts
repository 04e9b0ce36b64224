import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

// Importing each weight from its own path keeps the other weights out of the app.
export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};
