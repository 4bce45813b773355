import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";

/** Returns a function that resolves with whether the user agreed to lose `lineCount` quantities. */
export function useDiscardCountConfirmation(): (lineCount: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return lineCount =>
    requestConfirmation({
      title: t("inventory.count.discardTitle"),
      message: t("inventory.count.discardMessage", { count: lineCount }),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true
    });
}
