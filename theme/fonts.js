import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

/**
 * Registers each font under the name that the styles use. Building them into the app would not do,
 * since iOS then names one "Nunito-Medium". If they fail to load, the app uses the system's font.
 */
export function loadFonts() {
  return loadAsync({ Nunito_500Medium, Nunito_800ExtraBold, ...Ionicons.font }).catch(() => {});
}
