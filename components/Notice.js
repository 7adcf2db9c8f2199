import { StyleSheet } from 'react-native';
import { ROW } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export function Notice({ tone, icon, message, testID }) {
  return (
    <Card testID={testID} tone={tone} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <AppText variant="label">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW });
