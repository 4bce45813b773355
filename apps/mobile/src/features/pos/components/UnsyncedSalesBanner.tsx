import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { useQueuedSales } from "../saleQueue";

export function UnsyncedSalesBanner({ shiftId }: { shiftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useQueuedSales().filter(item => item.payload.shift.id === shiftId).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-upload-outline"
      message={t("pos.shifts.unsynced", { count })}
    />
  );
}
