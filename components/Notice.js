import { StyleSheet } from 'react-native';
import { ROW } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export function Notice({ tone, icon, message }) {
  return (
    <Card tone={tone} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <AppText variant="label" tone={tone}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW });
