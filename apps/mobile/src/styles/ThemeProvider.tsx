import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from "react-native-paper";
import { useStore } from "zustand";
import { useAppRuntime } from "../services/appRuntime";
import { darkTheme, lightTheme, type Theme } from "./theme";

const ThemeContext = createContext(lightTheme);

function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.green.tint,
      onPrimaryContainer: tones.green.text,
      background: colors.background,
      surface: colors.cardBackground,
      surfaceVariant: colors.inputBackground,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      outline: colors.textSecondary,
      outlineVariant: colors.separator,
      error: colors.danger,
      backdrop: colors.scrim
    }
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStore(useAppRuntime().preferences, preferences => preferences.appearance);
  const systemAppearance = useColorScheme();
  const theme =
    (appearance === "system" ? systemAppearance : appearance) === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? "light-content" : "dark-content"} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

/** Content over pictures, video and calls is dark whatever the user's appearance setting. */
export function DarkTheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
