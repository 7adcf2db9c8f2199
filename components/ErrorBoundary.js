import { Component } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { Page } from './Page';

/** Replaces a screen that failed to draw. Going Home mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  goHome = () => {
    this.props.onGoHome();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page
        header={<HeaderBar title="Oops" subtitle="Something went wrong" />}
        footer={<Button label="Go Home" onPress={this.goHome} />}
      >
        <Card>
          <Icon name="construct-outline" size="huge" tone="accent" />
          <AppText variant="prompt">That was our mistake, not yours.</AppText>
          <AppText>If you were in a test, you can pick it up again from Home.</AppText>
        </Card>
      </Page>
    );
  }
}
