import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { loadFontFiles } from './loadFontFiles';

/** Registers each font under the name that the styles use. iOS knows a built-in one by another. */
export function loadFonts() {
  const fonts = { Nunito_500Medium, Nunito_800ExtraBold, ionicons };
  // The system's font is better than no app.
  return loadFontFiles(fonts).catch(() => {});
}
