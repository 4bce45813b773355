import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CrashReporter } from "../../platform/crashReporter";
import { useTheme } from "../../styles/ThemeProvider";
import { EmptyState } from "./EmptyState";
import { Column } from "./Layout";

function CrashState({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible style={{ backgroundColor: useTheme().colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t("common.states.crashTitle")}
        message={t("common.states.crashMessage")}
        action={{ label: t("common.states.crashAction"), onPress: onRestart }}
      />
    </Column>
  );
}

export class CrashBoundary extends Component<
  { crashReporter: CrashReporter; children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashState onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
