export { loadAsync as loadFontFiles } from 'expo-font';
