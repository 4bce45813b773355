import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTheme } from "../styles/ThemeProvider";
import type { StackParams } from "./types";

export function ThemedNavigationContainer({
  linking,
  children
}: {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationColors = {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.separator,
    notification: colors.primary
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
    >
      {children}
    </NavigationContainer>
  );
}
