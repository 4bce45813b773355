import type { LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { Portal } from "react-native-paper";
import { WorkspaceGate } from "../features/business/components/WorkspaceGate";
import { BackgroundTasks } from "./BackgroundTasks";
import { ROUTES } from "./routes";
import { TabNavigator, TABS } from "./TabNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";
import type { RouteDefinition, RouteName, StackParams } from "./types";
import { CallLayer } from "../features/calls/components/CallLayer";

const Stack = createNativeStackNavigator<StackParams>();

const linking: LinkingOptions<StackParams> = {
  prefixes: ["tradehall://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { path: "", screens: Object.fromEntries(TABS.map(tab => [tab.name, tab.path])) },
      ...Object.fromEntries(Object.entries(ROUTES).map(([name, route]) => [name, route.path]))
    }
  }
};

/** Each route hosts its own sheets, so that they see its contexts and close with it. */
function RouteLayout({
  access,
  children
}: Pick<RouteDefinition<RouteName>, "access"> & { children: ReactNode }): ReactElement {
  const content = <Portal.Host>{children}</Portal.Host>;
  return access ? <WorkspaceGate access={access}>{content}</WorkspaceGate> : content;
}

export function MainNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer linking={linking}>
      <BackgroundTasks />
      <CallLayer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            layout={({ children }) => <RouteLayout>{children}</RouteLayout>}
          />
          {Object.entries(ROUTES).map(([name, { getComponent, access }]) => (
            <Stack.Screen
              key={name}
              name={name as RouteName}
              getComponent={getComponent as () => ComponentType}
              layout={({ children }) => <RouteLayout access={access}>{children}</RouteLayout>}
            />
          ))}
        </Stack.Navigator>
      </CallLayer>
    </ThemedNavigationContainer>
  );
}
