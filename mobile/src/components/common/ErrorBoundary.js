import { Component } from 'react';

import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces the navigator after a render error. Remounting the navigator returns to Home. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          title="Something went wrong"
          message="Your saved designs are safe."
        >
          <Button
            label="Home"
            icon="home-outline"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
