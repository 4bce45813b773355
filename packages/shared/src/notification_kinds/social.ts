export const SOCIAL_NOTIFICATION_KINDS = [
  "connectionRequested",
  "connectionAccepted",
  "postLiked",
  "postCommented",
  "contentRemoved"
] as const;
