import { Text } from 'react-native';
import { AppText } from './AppText';

/** Running text in which every second piece takes `stressStyle`. */
export function StressedText({ pieces, stressStyle, ...props }) {
  return (
    <AppText {...props}>
      {pieces.map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} style={stressStyle}>
            {piece}
          </Text>
        ),
      )}
    </AppText>
  );
}
