import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useFeedback } from "../../components/ui";
import type { LocalFile, PickSource } from "../../platform/media";
import { useServices } from "../../services/appRuntime";

/** Returns a function that picks an image, or explains why it cannot and resolves with null. */
export function useImagePicker(): (source: PickSource) => Promise<LocalFile | null> {
  const { t } = useTranslation();
  const { media } = useServices();
  const { requestConfirmation, showToast } = useFeedback();

  return async source => {
    const result = await media.pickImage(source);
    if (result.status === "picked") return result.file;
    if (result.status === "unavailable") showToast(t("media.unavailable"));
    if (result.status === "denied") {
      const confirmation = {
        title: t("media.deniedTitle"),
        message: t("media.deniedMessage"),
        confirmLabel: t("common.openSettings")
      };
      if (await requestConfirmation(confirmation)) await Linking.openSettings();
    }
    return null;
  };
}
