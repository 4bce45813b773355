export const JOBS_NOTIFICATION_KINDS = [
  "applicationReceived",
  "applicationWithdrawn",
  "applicationAdvanced",
  "applicationRejected"
] as const;
