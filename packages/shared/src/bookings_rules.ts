/** A room is let by the night, as a stay. A unit is let by the month, as a lease. */
export const RESOURCE_KINDS = ["room", "unit"] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

/** A stay's stage follows check-in and check-out. A lease's stage follows its dates. */
export const BOOKING_STAGES = ["upcoming", "current", "ended", "cancelled"] as const;
export type BookingStage = (typeof BOOKING_STAGES)[number];

export const BOOKING_VIEWS = [
  "current",
  "arriving",
  "departing",
  "upcoming",
  "arrears",
  "past"
] as const;
export type BookingView = (typeof BOOKING_VIEWS)[number];

export const MAX_RESOURCE_COUNT = 1000;
export const MAX_STAY_NIGHTS = 366;
export const MAX_AVAILABILITY_DAYS = 366;
/** With the line for the nights, a stay's charges fit one invoice. */
export const MAX_CHARGE_COUNT = 199;
export const MAX_BACK_RENT_DAYS = 366;
/** The longest month, so that every running lease has its next rent in the forecast. */
export const RENT_FORECAST_DAYS = 31;
