import { DEFAULT_NUMBER_PREFIXES, getDefaultModules, getRolePermissions } from "@tradehall/shared";

export const USER_ID = "00000000-0000-4000-8000-000000000001";
export const BUSINESS_ID = "00000000-0000-4000-8000-000000000002";
export const LOCATION_ID = "00000000-0000-4000-8000-000000000003";
export const BUSINESS_PATH = `/businesses/${BUSINESS_ID}`;

export const SESSION = {
  userId: USER_ID,
  deviceSuffix: "K3",
  tokens: { accessToken: "access-1", refreshToken: "refresh-1" }
};

export function buildUser(overrides = {}) {
  return {
    id: USER_ID,
    email: "ada@example.test",
    name: "Ada Lovelace",
    headline: "",
    avatarMediaId: null,
    avatarUrl: null,
    deletionRequestedAt: null,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...overrides
  };
}

export function buildMember(roleKind = "owner", businessOverrides = {}) {
  return {
    membershipId: "00000000-0000-4000-8000-000000000005",
    userId: USER_ID,
    status: "active",
    hasJoined: true,
    roleKind,
    roleName: null,
    permissions: getRolePermissions(roleKind, []),
    hasAllLocations: true,
    locations: [{ id: LOCATION_ID, name: "High Street", address: "", isArchived: false }],
    business: {
      id: BUSINESS_ID,
      name: "Corner Shop",
      logoMediaId: null,
      logoUrl: null,
      description: "",
      address: "",
      taxNumber: "",
      receiptFooter: "",
      locale: "en-GB",
      invoiceFooter: "",
      industry: "retail",
      currency: "GBP",
      timeZone: "Europe/London",
      plan: "free",
      activeModules: getDefaultModules("retail"),
      isTaxRegistered: true,
      pricesIncludeTax: false,
      defaultTaxRate: "0.2",
      allowsNegativeStock: false,
      numberPrefixes: DEFAULT_NUMBER_PREFIXES,
      ...businessOverrides
    }
  };
}

export function buildPage(items) {
  return { items, nextCursor: null };
}
