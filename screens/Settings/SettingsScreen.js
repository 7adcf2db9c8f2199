import Constants from 'expo-constants';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { PurchaseNotices } from '../../components/PurchaseNotices';
import { RestoreButton } from '../../components/RestoreButton';
import { restore, useCheckout } from '../../stores/checkoutStore';
import { askAdult } from '../../stores/gateStore';
import { resetHistory } from '../../stores/historyStore';
import { useUnlockStore } from '../../stores/unlockStore';

const RESET_CONFIRMATION = {
  title: 'Reset all progress?',
  message:
    'This deletes the progress in every topic, all past tests and answers, and all mock scores. ' +
    'It cannot be undone. A purchase is kept.',
  label: 'Reset',
};

export function SettingsScreen({ navigation }) {
  const { fullUnlocked, billing } = useUnlockStore();
  const { busy, notices } = useCheckout();
  const rowStyle = useRowStyle();

  return (
    <Page header={<HeaderBar title="Settings" subtitle="For parents" onBack={navigation.goBack} />}>
      <Heading>Purchase</Heading>
      <Card>
        {!fullUnlocked && billing.name !== 'none' && (
          <AppText>
            Already paid on this or another device? Get your topics back at no cost.
          </AppText>
        )}
        {billing.note && (
          <AppText variant="tag" centred>
            {billing.note}
          </AppText>
        )}
        <RestoreButton busy={busy} onPress={restore} />
        <PurchaseNotices notices={notices} />
      </Card>
      <Heading>Progress</Heading>
      <Card>
        <AppText>Start again with empty pies and no mock scores.</AppText>
        <Button
          label="Reset progress"
          kind="outline"
          onPress={() => askAdult('reset', resetHistory, RESET_CONFIRMATION)}
        />
      </Card>
      <Heading>Privacy</Heading>
      <LinkRow
        aria-label="Privacy policy"
        picture={<Icon name="shield-checkmark" tone="accent" />}
        title="Privacy policy"
        detail="This app collects nothing"
        style={rowStyle(0, 1)}
        onPress={() => navigation.navigate('Privacy')}
      />
      <AppText variant="caption" tone="secondary" centred>
        {`Version ${Constants.expoConfig.version}`}
      </AppText>
    </Page>
  );
}
