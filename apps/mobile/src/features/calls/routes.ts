import type { RouteTable } from "../../navigation/types";
import { CallHistoryScreen } from "./screens/CallHistoryScreen";
import { ScheduleMeetingScreen } from "./screens/ScheduleMeetingScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    CallHistory: undefined;
    ScheduleMeeting: { conversationId: string };
  }
}

export const callsRoutes = {
  CallHistory: { path: "calls", component: CallHistoryScreen },
  ScheduleMeeting: { path: "chats/:conversationId/meetings/new", component: ScheduleMeetingScreen }
} satisfies RouteTable;
