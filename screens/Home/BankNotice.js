import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { noteViewChange } from '../../components/tapGuard';
import { statusOf } from '../../rules/progress';
import { formatCount } from '../../rules/wording';
import { replacedIds } from '../../stores/bankStore';
import { dismissReplacements, useHistoryStore } from '../../stores/historyStore';

/** Explains why the pies have more grey after an update that replaced questions she had answered. */
export function BankNotice({ progress }) {
  const dismissed = useHistoryStore((state) => state.dismissedReplacements);
  const { length: replaced } = replacedIds(progress).filter(
    (id) => statusOf(progress, id) !== 'unattempted',
  );
  if (replaced <= dismissed) return null;

  function dismiss() {
    // The rest of Home moves up under her finger.
    noteViewChange();
    dismissReplacements(replaced);
  }

  return (
    <Card testID="bank-notice" tone="accent">
      <Heading variant="label" tone="text">
        {`We replaced ${formatCount(replaced, 'question')} that you had answered`}
      </Heading>
      <AppText variant="caption" tone="secondary">
        That is why the pies have some grey again. Your scores and your words to learn are kept.
      </AppText>
      <Button label="Got it" kind="outline" onPress={dismiss} />
    </Card>
  );
}
