import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, RowWords } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** Offers a Check without naming its words, since seeing them first would spoil it. */
export function CheckCard({ size, onPress }) {
  const styles = useStyles();
  return (
    <Card tone="accent" style={styles.card}>
      <Icon name="star" tone="accent" />
      <RowWords
        title={`Still know ${size === 1 ? 'it' : 'them'}?`}
        detail={`You got ${size} right days ago`}
      />
      <View style={styles.action}>
        <Button testID="check" label="Check" onPress={onPress} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  card: fit.hasLargeText ? {} : { ...ROW, gap: 10 },
  action: { minWidth: 84 * fit.scale },
}));
