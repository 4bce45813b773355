import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useAppRuntime } from "../../services/appRuntime";
import { useQueuedSales } from "../pos/saleQueue";

/** Returns a function that signs out, after asking if any sales have not synced. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessions } = useAppRuntime();
  const { requestConfirmation } = useFeedback();
  const count = useQueuedSales().length;

  return async () => {
    const confirmation = {
      title: t("profile.signOutTitle"),
      message: t("profile.unsyncedSales", { count }),
      confirmLabel: t("profile.signOut"),
      isDestructive: true
    };
    if (count === 0 || (await requestConfirmation(confirmation))) await sessions.signOut();
  };
}
