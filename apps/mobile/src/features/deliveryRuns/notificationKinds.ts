import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

function openRun(navigation: Navigation, runId: string): void {
  navigation.navigate("DeliveryRun", { runId });
}

export const DELIVERY_RUNS_NOTIFICATIONS = {
  deliveryRunAssigned: {
    icon: "truck-fast-outline",
    tone: "blue",
    requiresMembership: true,
    openSubject: openRun
  },
  deliveryFailed: {
    icon: "truck-alert-outline",
    tone: "red",
    requiresMembership: true,
    openSubject: openRun
  }
} satisfies NotificationKindTable;
