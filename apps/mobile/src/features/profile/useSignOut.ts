import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useFeedback } from "../../components/ui";
import { useAccount } from "../../services/account";
import { useAppRuntime } from "../../services/appRuntime";
import { getCountQueue } from "../inventory/countQueue";
import { useQueuedSales } from "../pos/saleQueue";

/** Returns a function that signs out, after asking if any sales or stock counts have not synced. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessions } = useAppRuntime();
  const { requestConfirmation } = useFeedback();
  const saleCount = useQueuedSales().length;
  const stockCountTotal = useStore(getCountQueue(useAccount()).store, state => state.items.length);

  return async () => {
    const warnings = [
      saleCount > 0 && t("profile.unsyncedSales", { count: saleCount }),
      stockCountTotal > 0 && t("profile.unsyncedStockCounts", { count: stockCountTotal })
    ].filter(Boolean);
    const confirmation = {
      title: t("profile.signOutTitle"),
      message: warnings.join("\n\n"),
      confirmLabel: t("profile.signOut"),
      isDestructive: true
    };
    if (warnings.length === 0 || (await requestConfirmation(confirmation)))
      await sessions.signOut();
  };
}
