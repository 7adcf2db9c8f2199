import Constants from 'expo-constants';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { PrivacyLink } from '../../components/PrivacyLink';
import { PurchaseNotices } from '../../components/PurchaseNotices';
import { RestoreButton } from '../../components/RestoreButton';
import { restore, useCheckout } from '../../stores/checkoutStore';
import { askAdult } from '../../stores/gateStore';
import { resetHistory } from '../../stores/historyStore';
import { useUnlockStore } from '../../stores/unlockStore';

const RESET_CONFIRMATION = {
  title: 'Reset all progress?',
  message:
    'This deletes the progress in every topic, all stars, Words to learn, past tests and answers, ' +
    'and mock scores. It cannot be undone. A purchase is kept.',
  label: 'Reset',
};

export function SettingsScreen({ navigation }) {
  const { fullUnlocked, billing } = useUnlockStore();
  const { busy, canSell, notices } = useCheckout();

  return (
    <Page header={<HeaderBar title="Settings" subtitle="For parents" onBack={navigation.goBack} />}>
      <Heading>Purchase</Heading>
      <Card>
        {!fullUnlocked && canSell && (
          <AppText>Already paid with this store account? Get your topics back at no cost.</AppText>
        )}
        <RestoreButton busy={busy} canSell={canSell} onPress={restore} />
        <PurchaseNotices notices={notices} />
        {!fullUnlocked && billing.note && (
          <AppText variant="tag" centred>
            {billing.note}
          </AppText>
        )}
      </Card>
      <Heading>Progress</Heading>
      <Card>
        <AppText>Start again with empty pies, no stars and no mock scores.</AppText>
        <Button
          label="Reset progress"
          kind="outline"
          onPress={() => askAdult('reset', resetHistory, RESET_CONFIRMATION)}
        />
      </Card>
      <Heading>Privacy</Heading>
      <PrivacyLink onPress={() => navigation.navigate('Privacy')} />
      <AppText variant="caption" tone="secondary" centred>
        {`Version ${Constants.expoConfig.version}`}
      </AppText>
    </Page>
  );
}
