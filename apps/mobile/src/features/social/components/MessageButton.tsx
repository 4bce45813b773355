import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useOpenConversation, type ConversationTarget } from "../../chat/useOpenConversation";

export function MessageButton({
  target,
  isPrimary
}: {
  target: ConversationTarget;
  isPrimary?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <Button
      isFlexible
      label={t("social.message")}
      icon="message-text-outline"
      variant={isPrimary ? "primary" : "tonal"}
      isLoading={isOpening}
      requiresConnection
      onPress={() => openConversation(target)}
    />
  );
}
