import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useStore } from "zustand";
import { Column, QueryContent, Screen } from "../components/ui";
import type { SignInRouteParams } from "../features/auth/routes";
import { SignInCodeScreen } from "../features/auth/screens/SignInCodeScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { useCurrentUserQuery, type CurrentUser } from "../features/profile/queries";
import { ProfileSetupScreen } from "../features/profile/screens/ProfileSetupScreen";
import { DeletionPendingScreen } from "../features/settings/screens/DeletionPendingScreen";
import { AccountProvider } from "../services/AccountProvider";
import { useAppRuntime } from "../services/appRuntime";
import { useTheme } from "../styles/ThemeProvider";
import { MainNavigator } from "./MainNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

const SignInStack = createNativeStackNavigator<SignInRouteParams>();
const GateStack = createNativeStackNavigator();

// The navigators before MainNavigator have no linking, so a deep link waits until it is mounted.
function SignInNavigator({ footer }: { footer?: ComponentType }): ReactElement {
  return (
    <ThemedNavigationContainer>
      <SignInStack.Navigator screenOptions={{ headerShown: false }}>
        <SignInStack.Screen name="SignIn">
          {props => <SignInScreen {...props} footer={footer} />}
        </SignInStack.Screen>
        <SignInStack.Screen name="SignInCode" component={SignInCodeScreen} />
      </SignInStack.Navigator>
    </ThemedNavigationContainer>
  );
}

/** A single screen that stands between sign-in and the app. */
function GateNavigator({ name, children }: { name: string; children: ReactElement }): ReactElement {
  return (
    <ThemedNavigationContainer key={name}>
      <GateStack.Navigator screenOptions={{ headerShown: false }}>
        <GateStack.Screen name={name}>{() => children}</GateStack.Screen>
      </GateStack.Navigator>
    </ThemedNavigationContainer>
  );
}

function UserNavigator({ user }: { user: CurrentUser }): ReactElement {
  if (user.deletionRequestedAt) {
    return (
      <GateNavigator name="DeletionPending">
        <DeletionPendingScreen requestedAt={user.deletionRequestedAt} />
      </GateNavigator>
    );
  }
  if (!user.name) {
    return (
      <GateNavigator name="ProfileSetup">
        <ProfileSetupScreen user={user} />
      </GateNavigator>
    );
  }
  return <MainNavigator />;
}

function AccountNavigator(): ReactElement {
  return (
    <QueryContent
      query={useCurrentUserQuery()}
      renderFrame={state => (
        <GateNavigator name="Loading">
          <Screen kind="root" isGrouped>
            {state}
          </Screen>
        </GateNavigator>
      )}
    >
      {user => <UserNavigator user={user} />}
    </QueryContent>
  );
}

export function RootNavigator({ signInFooter }: { signInFooter?: ComponentType }): ReactElement {
  const { isRestored, session } = useStore(useAppRuntime().sessions.store);
  const { colors } = useTheme();
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      {isRestored && !session && <SignInNavigator footer={signInFooter} />}
      {session && (
        <AccountProvider key={session.userId} session={session}>
          <AccountNavigator />
        </AccountProvider>
      )}
    </Column>
  );
}
