import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";

export function ChatListCallButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="phone-outline"
      label={t("calls.history.title")}
      onPress={() => navigation.navigate("CallHistory")}
    />
  );
}
