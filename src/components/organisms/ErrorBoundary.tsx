import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { Column } from '../atoms/Layout';
import { EmptyState } from '../molecules/EmptyState';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Column justify="center" isFlexible>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="If you were in a test, your answers are safe on this phone."
          action={{ label: 'Reopen Chalkline', onPress: () => this.setState({ hasError: false }) }}
        />
      </Column>
    );
  }
}
