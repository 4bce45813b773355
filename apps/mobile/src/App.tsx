import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./components/ui/CrashBoundary";
import { FeedbackProvider } from "./components/ui/Feedback";
import "./i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import type { PlatformServices } from "./platform/services";
import { AppRuntimeContext, createAppRuntime } from "./services/appRuntime";
import { ThemeProvider } from "./styles/ThemeProvider";

export interface AppProps {
  services: PlatformServices;
  /** Rendered below the sign-in form. */
  signInFooter?: ComponentType;
}

export function App({ services, signInFooter }: AppProps): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppRuntimeContext value={runtime}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <CrashBoundary crashReporter={services.crashReporter}>
                <FeedbackProvider>
                  <RootNavigator signInFooter={signInFooter} />
                </FeedbackProvider>
              </CrashBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AppRuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
