import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

function openTask(navigation: Navigation, taskId: string): void {
  navigation.navigate("Task", { taskId });
}

const OPENS_TASK = { requiresMembership: true, openSubject: openTask };

export const PROJECTS_NOTIFICATIONS = {
  taskAssigned: { icon: "account-check-outline", tone: "blue", ...OPENS_TASK },
  taskCommented: { icon: "comment-outline", tone: "violet", ...OPENS_TASK },
  taskDue: { icon: "bell-ring-outline", tone: "amber", ...OPENS_TASK }
} satisfies NotificationKindTable;
