export const MAX_POST_LENGTH = 3000;
export const MAX_POST_MEDIA_COUNT = 10;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_STORY_LENGTH = 300;
export const MAX_ACTIVE_STORY_COUNT = 30;
export const STORY_LIFETIME_HOURS = 24;
export const MAX_SENT_REQUEST_COUNT = 500;
export const DECLINED_REQUEST_DELAY_DAYS = 7;

export const REPORT_SUBJECT_KINDS = [
  "person",
  "post",
  "comment",
  "listing",
  "sourcingRequest"
] as const;
export type ReportSubjectKind = (typeof REPORT_SUBJECT_KINDS)[number];

export const REPORT_REASONS = ["spam", "harassment", "scam", "offensive", "other"] as const;
