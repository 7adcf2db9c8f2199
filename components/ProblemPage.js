import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { Page } from './Page';

/** Stands in for the whole app. `action` is the Button props of the one way on. */
export function ProblemPage({
  title = 'Oops',
  subtitle = 'Something went wrong',
  icon = 'construct-outline',
  message = 'That was our mistake, not yours.',
  advice,
  action,
}) {
  return (
    <Page header={<HeaderBar title={title} subtitle={subtitle} />} footer={<Button {...action} />}>
      <Card>
        <Icon name={icon} size="huge" tone="accent" />
        <AppText variant="prompt">{message}</AppText>
        <AppText>{advice}</AppText>
      </Card>
    </Page>
  );
}
