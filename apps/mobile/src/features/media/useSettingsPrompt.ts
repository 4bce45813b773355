import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useFeedback } from "../../components/ui";

/** Returns a function that explains a denied permission and offers the phone's settings. */
export function useSettingsPrompt(): (message: string) => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return async message => {
    const confirmation = {
      title: t("media.deniedTitle"),
      message,
      confirmLabel: t("common.openSettings")
    };
    if (await requestConfirmation(confirmation)) await Linking.openSettings();
  };
}
