import type { ExpenseCategory } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";

export const CATEGORY_ICON_STYLES: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  rent: { icon: "storefront-outline", tone: "blue" },
  utilities: { icon: "lightning-bolt-outline", tone: "amber" },
  supplies: { icon: "basket-outline", tone: "orange" },
  equipment: { icon: "printer-pos-outline", tone: "violet" },
  repairs: { icon: "wrench-outline", tone: "orange" },
  transport: { icon: "truck-outline", tone: "green" },
  marketing: { icon: "bullhorn-outline", tone: "violet" },
  software: { icon: "cellphone", tone: "blue" },
  insurance: { icon: "shield-outline", tone: "green" },
  professionalFees: { icon: "briefcase-outline", tone: "blue" },
  meals: { icon: "silverware-fork-knife", tone: "amber" },
  bankFees: { icon: "bank-outline", tone: "blue" },
  other: { icon: "dots-horizontal", tone: "violet" }
};
