import { isModuleActive, type Industry, type NewProductInput } from "@tradehall/shared";
import type { Schemas } from "../../services/api/types";

const SERVICE_INDUSTRIES: Industry[] = [
  "logistics",
  "property",
  "construction",
  "education",
  "care",
  "professionalServices"
];

/**
 * A tracked product without stock cannot be sold. Tracking therefore starts off where stock cannot
 * be adjusted, and in restaurants, whose dishes are made to order.
 */
export function getProductDefaults({
  industry,
  activeModules
}: Schemas["Business"]): Pick<NewProductInput, "type" | "tracksInventory"> {
  return {
    type: SERVICE_INDUSTRIES.includes(industry) ? "service" : "good",
    tracksInventory: isModuleActive(activeModules, "inventory") && industry !== "restaurants"
  };
}
