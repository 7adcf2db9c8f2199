import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { loadFontFiles } from './loadFontFiles';

/** Phone builds need this too: iOS names a built-in font "Nunito-Medium", not as the styles do. */
export function loadFonts() {
  const fonts = { Nunito_500Medium, Nunito_800ExtraBold, ionicons };
  // The system's font is better than no app.
  return loadFontFiles(fonts).catch(() => {});
}
