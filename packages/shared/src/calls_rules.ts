export const CALL_TYPES = ["voice", "video"] as const;
export type CallType = (typeof CALL_TYPES)[number];

export const RING_TIMEOUT_SECONDS = 45;
export const MAX_CALL_PARTICIPANT_COUNT = 6;
export const MEETING_REMINDER_MINUTES = 10;
