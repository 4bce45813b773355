import type { OpenOrderKind, OrderItemStatus } from "@tradehall/shared";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { RegisterProduct } from "../pos/catalogStore";
import { searchProducts, type ProductsById } from "../pos/productIndex";
import type { DiningTable, OptionGroup } from "./queries";

export const ELAPSED_REFRESH_MS = 15_000;

export const ORDER_KIND_STYLES: Record<OpenOrderKind, { icon: IconName; tone: Tone }> = {
  table: { icon: "table-chair", tone: "blue" },
  tab: { icon: "glass-mug-variant", tone: "violet" },
  takeaway: { icon: "shopping-outline", tone: "orange" }
};

export const ITEM_STATUS_STYLES: Record<OrderItemStatus, { icon: IconName; tone: Tone }> = {
  sent: { icon: "pot-steam-outline", tone: "amber" },
  ready: { icon: "room-service-outline", tone: "green" },
  served: { icon: "check", tone: "blue" }
};

export function formatElapsedTime(startTime: string, now: Date): string {
  const minuteCount = Math.max(0, differenceInMinutes(now, startTime));
  const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  return i18next.t(
    values.hours > 0 ? "openOrders.elapsedHours" : "openOrders.elapsedMinutes",
    values
  );
}

export function describeItemDetails({
  optionNames,
  note
}: {
  optionNames: string[];
  note: string;
}): string {
  return [optionNames.join(", "), note].filter(Boolean).join(" · ");
}

export function describeTable({ area, seatCount }: DiningTable): string {
  return [area, i18next.t("openOrders.seatCount", { count: seatCount })]
    .filter(Boolean)
    .join(" · ");
}

export function describeGroupRule({ isRequired, allowsMultiple }: OptionGroup): string {
  const [singleKey, multipleKey] = isRequired
    ? (["single", "oneOrMore"] as const)
    : (["upToOne", "any"] as const);
  return i18next.t(`openOrders.options.rules.${allowsMultiple ? multipleKey : singleKey}`);
}

export function formatItemTitle(qty: number, name: string): string {
  return i18next.t("openOrders.itemTitle", { qty, name });
}

/** An order counts whole portions, so products sold by measure, such as ingredients, are left out. */
export function searchMenu(productsById: ProductsById, search: string): RegisterProduct[] {
  return searchProducts(productsById, search).filter(product => product.unit === "each");
}
