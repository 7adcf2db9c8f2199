import { Button } from './Button';

export function RestoreButton({ busy, canSell, onPress }) {
  return (
    <Button
      label={busy === 'restore' ? 'Restoring…' : 'Restore purchase'}
      kind="outline"
      disabled={!canSell || Boolean(busy)}
      onPress={onPress}
    />
  );
}
