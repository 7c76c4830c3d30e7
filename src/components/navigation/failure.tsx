import { useLingui } from "@lingui/react/macro";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";

interface FailureProps {
  cause: unknown;
  onRetry(): void;
}

export function Failure({ cause, onRetry }: FailureProps) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t`Something went wrong`}
      help={cause instanceof Error ? cause.message : String(cause)}
      action={{ label: t`Try again`, run: onRetry }}
    />
  );
}

/** Keeps a fault in drawing from leaving a blank screen. Edits are stored before they are drawn. */
export class FailureBoundary extends Component<{ children: ReactNode }, { cause?: unknown }> {
  state = { cause: undefined };

  static getDerivedStateFromError(cause: unknown) {
    return { cause };
  }

  render() {
    if (!this.state.cause) return this.props.children;
    return <Failure cause={this.state.cause} onRetry={() => this.setState({ cause: undefined })} />;
  }
}
