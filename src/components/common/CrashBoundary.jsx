import { Component } from 'react';
import { ScreenView } from '../layout/ScreenView';
import { EmptyState } from './EmptyState';

/** Replaces a tree that failed to render. `onRestart` runs before the tree is mounted again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  handleRestart = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <ScreenView>
        <EmptyState
          icon="power-plug-off-outline"
          title="Something went wrong"
          message="Restarting reloads the charger list. Your favourites and alerts are kept."
          action={{ label: 'Restart Kosong', onPress: this.handleRestart }}
        />
      </ScreenView>
    );
  }
}
