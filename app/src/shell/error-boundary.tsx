import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/controls/button';
import { EmptyState } from '../ui/layout/empty-state';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // After an error in the first render, no navigator is left to hide it.
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Your books are safe."
      >
        <Button
          label="Try again"
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}
