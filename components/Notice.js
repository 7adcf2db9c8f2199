import { StyleSheet } from 'react-native';
import { ROW } from '../theme/metrics';
import { Card, RowWords } from './Card';
import { Icon } from './Icon';

export function Notice({ tone, icon, message, detail, testID }) {
  return (
    <Card testID={testID} tone={tone} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <RowWords title={message} detail={detail} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW });
