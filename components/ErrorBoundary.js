import { Component } from 'react';
import { ProblemPage } from './ProblemPage';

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
      <ProblemPage
        advice="If you were in a test, you can pick it up again from Home."
        action={{ label: 'Go Home', onPress: this.goHome }}
      />
    );
  }
}
