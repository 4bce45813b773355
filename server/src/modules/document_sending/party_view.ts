import type { TFunction } from "i18next";
import type { PartyView } from "./document_view";

export interface Party {
  name: string;
  address: string;
  taxNumber?: string;
}

export type PartyRole =
  "from" | "buyer" | "for" | "billTo" | "supplier" | "deliverTo" | "employer" | "employee";

export function buildParty(
  t: TFunction,
  role: PartyRole,
  { name, address, taxNumber }: Party
): PartyView {
  const details = [
    ...address.split(/[\r\n]+/),
    taxNumber ? t("document.taxNumber", { taxNumber }) : ""
  ];
  return { label: t(`document.parties.${role}`), name, details: details.filter(Boolean) };
}
