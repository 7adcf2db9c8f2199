import Constants from 'expo-constants';
import { useEffect } from 'react';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { RestoreButton } from '../../components/RestoreButton';
import { askAdult } from '../../stores/gateStore';
import { resetHistory } from '../../stores/historyStore';
import { clearNotice, restore, useUnlockStore } from '../../stores/unlockStore';

const RESET_CONFIRMATION = {
  title: 'Reset all progress?',
  message:
    'This deletes the progress in every topic, all past tests and answers, and all mock scores. ' +
    'It cannot be undone. A purchase is kept.',
  label: 'Reset',
};

export function SettingsScreen({ navigation }) {
  const { fullUnlocked, busy, notice } = useUnlockStore();
  useEffect(() => {
    clearNotice();
  }, []);

  return (
    <Page header={<HeaderBar title="Settings" subtitle="For parents" onBack={navigation.goBack} />}>
      <Heading>Purchase</Heading>
      <Card>
        <AppText>
          {fullUnlocked
            ? 'Every topic is open on this device.'
            : 'Already paid on this or another device? Get your topics back at no cost.'}
        </AppText>
        <RestoreButton busy={busy} onPress={restore} />
        <PurchaseNotice notice={notice} />
      </Card>
      <Heading>Progress</Heading>
      <Card>
        <AppText>Start again with empty pies and no mock scores.</AppText>
        <Button
          label="Reset progress"
          kind="outline"
          onPress={() => askAdult(resetHistory, RESET_CONFIRMATION)}
        />
      </Card>
      <Heading>Privacy</Heading>
      <Card>
        <AppText>
          This app collects nothing. There are no accounts, adverts or analytics, and progress stays
          on this device. It goes online only to ask your app store about the one purchase.
        </AppText>
      </Card>
      <AppText variant="caption" tone="secondary" centred>
        {`Version ${Constants.expoConfig.version}`}
      </AppText>
    </Page>
  );
}
