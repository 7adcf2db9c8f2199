import { StyleSheet } from 'react-native';
import { CENTRE, SPACE } from '../theme/metrics';
import { AppText, Heading } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** Stands where a list or a chart would be, and says why there is none. */
export function MessageCard({ icon, title, advice, children }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size="huge" tone="accent" />
      <Heading variant="title" tone="text" centred>
        {title}
      </Heading>
      <AppText tone="secondary" centred>
        {advice}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CENTRE, flexGrow: 1, paddingVertical: 2 * SPACE.edge, paddingHorizontal: SPACE.edge },
});
