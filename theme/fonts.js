import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

/** A phone build has these built in, and loads nothing. Expo Go and browsers need this call. */
export function loadFonts() {
  const fonts = { Nunito_500Medium, Nunito_800ExtraBold, ...Ionicons.font };
  // The system's font is better than no app.
  return loadAsync(fonts).catch(() => {});
}
