import { RESOURCE_KINDS, type ResourceKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips } from "../../../components/ui";
import { useBookingFigures } from "../queries";

interface KindChipsProps {
  value: ResourceKind;
  onChange(kind: ResourceKind): void;
}

/** Renders nothing while the location has no resources of the other kind. */
export function KindChips({ value, onChange }: KindChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const figures = useBookingFigures();
  if (!(value === "room" ? figures?.unitCount : figures?.roomCount)) return null;
  const options = RESOURCE_KINDS.map(kind => ({
    value: kind,
    label: t(`bookings.${kind}.plural`)
  }));
  return <Chips options={options} value={value} onChange={onChange} />;
}
