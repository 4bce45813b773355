import type { Industry } from "@tradehall/shared";
import { useWorkspace } from "../business/workspace";

export const RECIPE_INDUSTRIES: Industry[] = ["restaurants", "hospitality", "retail"];

export const BILL_ICON_STYLE = { icon: "sitemap-outline", tone: "orange" } as const;
export const WORK_ORDER_ICON_STYLE = { icon: "factory", tone: "orange" } as const;

/** Returns the prefix of the strings that name a bill of materials as this trade does. */
export function useBillWording(): "billsOfMaterials.recipe" | "billsOfMaterials.bill" {
  return RECIPE_INDUSTRIES.includes(useWorkspace().business.industry)
    ? "billsOfMaterials.recipe"
    : "billsOfMaterials.bill";
}
