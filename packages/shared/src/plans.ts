export const PLANS = ["free", "pro"] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  /** Archived locations do not count. */
  locations: number;
  /** Open invitations count. */
  members: number;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { locations: 1, members: 3 },
  pro: { locations: 100, members: 500 }
};

export const MAX_CUSTOM_ROLE_COUNT = 50;
