import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { privacyPolicy } from '../../rules/privacyPolicy.mjs';
import { askAdult } from '../../stores/gateStore';
import { announce } from '../../stores/toastStore';

function openPage(url) {
  Linking.openURL(url).catch(() => announce('error', `Could not open ${url}`));
}

export function PrivacyScreen({ navigation }) {
  const { publisher } = Constants.expoConfig.extra;
  return (
    <Page
      header={
        <HeaderBar title="Privacy policy" subtitle="For parents" onBack={navigation.goBack} />
      }
    >
      {privacyPolicy(publisher).map(({ heading, text }) => (
        <Card key={heading}>
          <Heading variant="label" tone="text">
            {heading}
          </Heading>
          <AppText>{text}</AppText>
        </Card>
      ))}
      {Boolean(publisher.policyUrl) && (
        <Card>
          <Button
            label="Read it on the web"
            kind="outline"
            onPress={() => askAdult('link', () => openPage(publisher.policyUrl))}
          />
        </Card>
      )}
    </Page>
  );
}
