import { Button } from './Button';

export function RestoreButton({ busy, onPress }) {
  return (
    <Button
      label={busy === 'restore' ? 'Restoring…' : 'Restore purchase'}
      kind="outline"
      disabled={Boolean(busy)}
      onPress={onPress}
    />
  );
}
