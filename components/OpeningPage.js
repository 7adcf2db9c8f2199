import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme';
import { HeaderBar } from './HeaderBar';
import { MessageCard } from './MessageCard';
import { Page } from './Page';

/** Takes over from the splash when a launch is slow, so that the app does not look stuck. */
export function OpeningPage() {
  const { accent } = useTheme();
  return (
    <Page header={<HeaderBar title="Vocabulary Quiz Study" subtitle="11+ verbal reasoning" />}>
      <MessageCard
        icon="bookmarks"
        title="Opening your saved work"
        advice="This can take a little longer after an update."
      >
        <ActivityIndicator size="large" color={accent.text} aria-label="Opening" />
      </MessageCard>
    </Page>
  );
}
