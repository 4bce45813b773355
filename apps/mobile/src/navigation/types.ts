import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Permission } from "@tradehall/shared";
import type { ComponentType } from "react";

export type TabParams = {
  Feed: undefined;
  Chats: undefined;
  Discover: undefined;
  Workspace: undefined;
  Profile: undefined;
};

/** The parameters of every stack route. Each feature's routes.ts adds its own by merging. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
}

export type RouteName = keyof RouteParams;
export type StackParams = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

/** A route that can be opened without parameters. */
export type PlainRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export interface RouteDefinition<Name extends RouteName> {
  /** The deep link, after tradehall://. */
  path: string;
  /** Runs when the route first opens, so that a feature's screens cost nothing at startup. */
  getComponent(): ComponentType<ScreenProps<Name>>;
  /** Makes the route a business screen: it can call `useWorkspace`, or shows "Access denied". */
  access?: Permission | "member";
}

export type RouteTable = { [Name in RouteName]?: RouteDefinition<Name> };
