import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui';

import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

/** Reports a render error to `onError` and offers to remount its children. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Sorry about that. Everything you saved is still here."
          action={{ label: 'Try again', icon: RotateCw, onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
