import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { QueuedItem } from "../../../services/offlineQueue";

/** `queuedSale` is undefined once the server has the sale. */
export function SyncBadge({
  queuedSale
}: {
  queuedSale: QueuedItem<unknown> | undefined;
}): ReactElement {
  const { t } = useTranslation();
  if (!queuedSale)
    return <StatusBadge label={t("pos.receipt.synced")} tone="green" icon="cloud-check-outline" />;
  if (queuedSale.problem)
    return (
      <StatusBadge label={t("pos.receipt.needsAttention")} tone="red" icon="alert-circle-outline" />
    );
  return <StatusBadge label={t("pos.receipt.local")} tone="amber" icon="cloud-off-outline" />;
}
