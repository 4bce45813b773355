import type { MoneyAccountType, MoneyMovementKind } from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { Member } from "../business/queries";
import type { MoneyAccount } from "./queries";

type IconStyle = { icon: IconName; tone: Tone };

export const ACCOUNT_ICON_STYLES: Record<MoneyAccountType, IconStyle> = {
  cash: { icon: "cash", tone: "green" },
  bank: { icon: "bank-outline", tone: "blue" },
  card: { icon: "credit-card-outline", tone: "violet" }
};

export const MOVEMENT_ICON_STYLES: Record<MoneyMovementKind, IconStyle> = {
  transfer: { icon: "swap-horizontal", tone: "blue" },
  contribution: { icon: "account-arrow-left-outline", tone: "green" },
  drawing: { icon: "account-arrow-right-outline", tone: "amber" },
  taxPayment: { icon: "percent-outline", tone: "orange" },
  taxRefund: { icon: "cash-refund", tone: "green" },
  openingBalance: { icon: "flag-outline", tone: "violet" },
  openingDebt: { icon: "flag-minus-outline", tone: "amber" }
};

export function getAccountName(member: Member, { name, type, locationId }: MoneyAccount): string {
  const location = member.locations.find(({ id }) => id === locationId)?.name ?? "";
  return name ?? i18next.t(`accounts.defaultNames.${type}`, { location });
}
