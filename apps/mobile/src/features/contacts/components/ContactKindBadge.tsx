import type { ContactKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { Tone } from "../../../styles/theme";

const KIND_TONES: Record<ContactKind, Tone> = {
  customer: "violet",
  supplier: "orange",
  partner: "blue"
};

export function ContactKindBadge({ kind }: { kind: ContactKind }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`contacts.kinds.${kind}`)} tone={KIND_TONES[kind]} />;
}
