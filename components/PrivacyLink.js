import { LinkRow, useRowStyle } from './Card';
import { Icon } from './Icon';

export function PrivacyLink({ onPress }) {
  const rowStyle = useRowStyle();
  return (
    <LinkRow
      aria-label="Privacy policy"
      picture={<Icon name="shield-checkmark" tone="accent" />}
      title="Privacy policy"
      detail="This app collects nothing"
      style={rowStyle(0, 1)}
      onPress={onPress}
    />
  );
}
