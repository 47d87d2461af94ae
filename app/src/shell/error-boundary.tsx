import { Component } from "react";
import type { ReactNode } from "react";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

/** Keeps a fault in one screen from taking the tabs and the way back with it. */
export class ErrorBoundary extends Component<{ title: string; children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <EmptyState
          drawing="signpost"
          title="Something went wrong"
          message="This page ran into a problem. Your bookings and payments are not affected."
          action={{ label: "Try again", onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
