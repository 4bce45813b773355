import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    CallHistory: undefined;
    ScheduleMeeting: { conversationId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const callsRoutes = {
  CallHistory: { path: "calls", getComponent: () => loadScreens().CallHistoryScreen },
  ScheduleMeeting: {
    path: "chats/:conversationId/meetings/new",
    getComponent: () => loadScreens().ScheduleMeetingScreen
  }
} satisfies RouteTable;
