export const INDUSTRIES = [
  "retail",
  "wholesale",
  "restaurants",
  "hospitality",
  "manufacturing",
  "logistics",
  "property",
  "construction",
  "education",
  "care",
  "professionalServices",
  "other"
] as const;
export type Industry = (typeof INDUSTRIES)[number];

export const CORE_MODULES = ["business", "products", "contacts", "team"] as const;

export const OPTIONAL_MODULES = [
  "pos",
  "inventory",
  "sales",
  "purchases",
  "expenses",
  "reports",
  "crm",
  "campaigns",
  "marketplace",
  "calendar",
  "hr",
  "recruitment",
  "payroll",
  "projects",
  "forms",
  "website",
  "integrations",
  "openOrders",
  "bookings",
  "billsOfMaterials",
  "deliveryRuns",
  "progressBilling",
  "attendanceRegisters"
] as const;
export type OptionalModule = (typeof OPTIONAL_MODULES)[number];
export type BusinessModule = OptionalModule | (typeof CORE_MODULES)[number];

const COMMON_DEFAULT_MODULES: OptionalModule[] = [
  "sales",
  "expenses",
  "reports",
  "crm",
  "marketplace",
  "calendar",
  "hr"
];

const INDUSTRY_DEFAULT_MODULES: Record<Industry, OptionalModule[]> = {
  retail: ["pos", "inventory", "purchases", "campaigns"],
  wholesale: ["inventory", "purchases", "deliveryRuns", "campaigns"],
  restaurants: ["pos", "inventory", "purchases", "openOrders", "billsOfMaterials"],
  hospitality: ["bookings", "openOrders", "pos", "website"],
  manufacturing: ["inventory", "purchases", "billsOfMaterials"],
  logistics: ["deliveryRuns", "inventory"],
  property: ["bookings", "projects"],
  construction: ["projects", "progressBilling", "purchases"],
  education: ["bookings", "attendanceRegisters", "forms"],
  care: ["bookings", "attendanceRegisters", "forms"],
  professionalServices: ["projects", "website"],
  other: []
};

export function getDefaultModules(industry: Industry): OptionalModule[] {
  return [...COMMON_DEFAULT_MODULES, ...INDUSTRY_DEFAULT_MODULES[industry]];
}

export function isModuleActive(
  activeModules: readonly OptionalModule[],
  module: BusinessModule
): boolean {
  return [...CORE_MODULES, ...activeModules].includes(module);
}
