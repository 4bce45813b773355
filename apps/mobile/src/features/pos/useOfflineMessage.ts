import { useTranslation } from "react-i18next";
import { useQueuedSales } from "./saleQueue";

export function useOfflineMessage(): string {
  const { t } = useTranslation();
  const count = useQueuedSales().length;
  return count > 0 ? t("pos.offlineWithSales", { count }) : t("pos.offline");
}
