import { Component, type ComponentType, type ReactNode } from 'react';
import { FailureView, Page } from '../../components';
import { useServices } from '../../services/ServicesContext';
import type { CrashReporter } from '../../services/types';

interface Props {
  /** Surrounds the apology. */
  Frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

class Catcher extends Component<Props & { crashes: CrashReporter }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashes.report(error);
  }

  override render() {
    const { Frame, children } = this.props;
    if (!this.state.crashed) {
      return children;
    }
    return (
      <Frame>
        <FailureView
          title="Something went wrong"
          message="This screen could not be shown. Everything that you saved is still here."
          onRetry={() => this.setState({ crashed: false })}
        />
      </Frame>
    );
  }
}

/** Reports a crash in its children, and offers to try them again. */
export function CrashBoundary(props: Props) {
  const { crashes } = useServices();
  return <Catcher {...props} crashes={crashes} />;
}

export function PlainPage({ children }: { children: ReactNode }) {
  return <Page title="Longwick">{children}</Page>;
}

/** Keeps a crash to its own screen, so that Back and the tabs still lead away from it. */
export function guardScreen({ children }: { children: ReactNode }) {
  return <CrashBoundary Frame={PlainPage}>{children}</CrashBoundary>;
}
