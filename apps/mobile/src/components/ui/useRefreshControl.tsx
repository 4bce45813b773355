import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useIsOnline } from "../../services/appRuntime";
import { useTheme } from "../../styles/ThemeProvider";

/** Shows the spinner only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh?: () => unknown
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
