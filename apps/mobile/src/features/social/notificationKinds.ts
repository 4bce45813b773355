import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

function openProfile(navigation: Navigation, userId: string): void {
  navigation.navigate("PersonProfile", { userId });
}

function openPost(navigation: Navigation, postId: string): void {
  navigation.navigate("Post", { postId });
}

export const SOCIAL_NOTIFICATIONS = {
  connectionRequested: {
    icon: "account-plus-outline",
    tone: "blue",
    requiresMembership: false,
    openSubject: openProfile
  },
  connectionAccepted: {
    icon: "account-check-outline",
    tone: "green",
    requiresMembership: false,
    openSubject: openProfile
  },
  postLiked: {
    icon: "heart-outline",
    tone: "red",
    requiresMembership: false,
    openSubject: openPost
  },
  postCommented: {
    icon: "comment-outline",
    tone: "violet",
    requiresMembership: false,
    openSubject: openPost
  },
  contentRemoved: {
    icon: "shield-alert-outline",
    tone: "amber",
    requiresMembership: false,
    openSubject: openProfile
  }
} satisfies NotificationKindTable;
