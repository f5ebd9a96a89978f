import { Component, type ReactNode } from "react";

type Props = {
  /** `reset` renders `children` again, from their initial state. */
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
};

/** Without one, an error thrown while rendering ends the app. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
