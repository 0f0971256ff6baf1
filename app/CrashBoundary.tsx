import { Component, type PropsWithChildren } from 'react';

import { Screen, ScreenContent, StateView } from '@/components/common';

/** Replaces the app with a way to start again when a render throws. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen testID="crash-screen">
        <ScreenContent>
          <StateView
            icon="construct-outline"
            title="Something went wrong"
            message="Thenabouts ran into a problem. Your drafts are safe on this phone."
            action={{ label: 'Start again', onPress: () => this.setState({ hasCrashed: false }) }}
          />
        </ScreenContent>
      </Screen>
    );
  }
}
