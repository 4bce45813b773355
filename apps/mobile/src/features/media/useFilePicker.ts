import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import type { LocalFile, PickRequest } from "../../platform/media";
import { useServices } from "../../services/appRuntime";
import { useSettingsPrompt } from "./useSettingsPrompt";

/** Returns a function that picks files, or explains why it cannot and resolves with none. */
export function useFilePicker(): (request: PickRequest) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { media } = useServices();
  const { showToast } = useFeedback();
  const promptForSettings = useSettingsPrompt();

  return async request => {
    const result = await media.pickFiles(request);
    // Some pickers cannot limit the selection.
    if (result.status === "picked") return result.files.slice(0, request.maxCount ?? 1);
    if (result.status === "unavailable") showToast(t("media.unavailable"));
    if (result.status === "denied") await promptForSettings(t("media.deniedMessage"));
    return [];
  };
}
