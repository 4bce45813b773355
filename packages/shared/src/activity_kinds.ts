export const ACTIVITY_CATEGORIES = ["team", "prices", "stock", "money", "settings"] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

export const CATEGORY_BY_ACTIVITY_KIND = {
  memberInvited: "team",
  invitationCancelled: "team",
  memberJoined: "team",
  memberAccessChanged: "team",
  memberRemoved: "team",
  memberLeft: "team",
  ownershipTransferred: "team",
  roleCreated: "team",
  roleChanged: "team",
  roleDeleted: "team",
  attendanceCorrected: "team",
  payRateChanged: "team",
  payrollFinalised: "money",
  payrollPaid: "money",
  priceChanged: "prices",
  productArchived: "stock",
  productsImported: "stock",
  stockAdjusted: "stock",
  stockTransferred: "stock",
  stockCounted: "stock",
  saleRefunded: "money",
  cashAdded: "money",
  cashRemoved: "money",
  shiftClosed: "money",
  saleReviewed: "money",
  documentIssued: "money",
  documentCancelled: "money",
  paymentRecorded: "money",
  paymentReversed: "money",
  expenseRecorded: "money",
  expenseReversed: "money",
  moneyMoved: "money",
  moneyMovementReversed: "money",
  goodsReceived: "stock",
  settingsChanged: "settings",
  moduleActivated: "settings",
  moduleDeactivated: "settings",
  locationAdded: "settings",
  locationArchived: "settings",
  locationRestored: "settings",
  planUpgraded: "settings"
} as const satisfies Record<string, ActivityCategory>;
export type ActivityKind = keyof typeof CATEGORY_BY_ACTIVITY_KIND;

export const ACTIVITY_KINDS = Object.keys(CATEGORY_BY_ACTIVITY_KIND) as ActivityKind[];
