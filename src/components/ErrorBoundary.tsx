import { Component, type ComponentType, type ReactNode } from 'react';

export interface FailureProps {
  error: unknown;
  onRetry(): void;
}

interface Props {
  Fallback: ComponentType<FailureProps>;
  children: ReactNode;
}

interface State {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override render() {
    const { Fallback, children } = this.props;
    const { failure } = this.state;

    return failure ? (
      <Fallback
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    ) : (
      children
    );
  }
}
