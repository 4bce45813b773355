import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { describeError } from "../../i18n/describeError";

interface ConfirmedAction {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  run(): Promise<unknown>;
}

/** Returns a function that asks first, then runs the action and explains a refusal. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation, showAlert } = useFeedback();
  return async ({ run, isDestructive = true, ...confirmation }) => {
    if (!(await requestConfirmation({ ...confirmation, isDestructive }))) return;
    await run().catch(error => showAlert(t("settings.refusalTitle"), describeError(error)));
  };
}
