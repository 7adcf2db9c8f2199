import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../theme/theme';

export function PriceCard({ price, priceStatus, storeNote, onRetry }) {
  const { accent } = useTheme();
  return (
    <Card>
      {priceStatus === 'ready' && (
        <AppText testID="price" variant="display" centred>
          {price}
        </AppText>
      )}
      {priceStatus === 'loading' && (
        <ActivityIndicator aria-label="Getting the price" size="large" color={accent.fill} />
      )}
      {priceStatus === 'unavailable' && (
        <Button label="Try again" kind="outline" onPress={onRetry} />
      )}
      <AppText variant="caption" tone="secondary" centred>
        Pay once. No subscription, no adverts, works offline.
      </AppText>
      {storeNote && (
        <AppText variant="tag" tone="skipped" centred>
          {storeNote}
        </AppText>
      )}
    </Card>
  );
}
