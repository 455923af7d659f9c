import { Component } from 'react';

/** Shows `renderFallback(retry)` in place of children that threw while rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
