import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { loadFonts } from '../theme/fonts';
import { APP_LOOK, TOPIC_LOOKS } from '../theme/topicLooks';
import { Icon } from './Icon';

const NAMES = [APP_LOOK, ...Object.values(TOPIC_LOOKS)].map(({ icon }) => icon);

function drawingOf(element) {
  render(element);
  const { children, props } = screen.toJSON();
  const { fontFamily, fontSize } = StyleSheet.flatten(props.style);
  return { children, fontFamily, fontSize, allowFontScaling: props.allowFontScaling };
}

test.each(NAMES)('%s is drawn just as the icon library draws it', async (name) => {
  await loadFonts();
  expect(drawingOf(<Icon name={name} />)).toEqual(drawingOf(<Ionicons name={name} size={22} />));
});
