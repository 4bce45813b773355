import { useTranslation } from "react-i18next";
import type { SheetAction } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import type { Conversation } from "./types";

/** Returns the attachment sheet's entries that other features contribute. */
export function useExtraAttachmentActions(conversation: Conversation): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const inboxId = conversation.inboxName ? conversation.partyId : undefined;
  return [
    {
      label: t("marketplace.share"),
      icon: "tag-outline",
      tone: "green",
      requiresConnection: true,
      onPress: () =>
        navigation.navigate("ShareListing", {
          conversationId: conversation.id,
          sellerId: conversation.otherBusinessId ?? inboxId
        })
    },
    {
      label: t("calls.meeting.schedule"),
      icon: "calendar-clock-outline",
      tone: "amber",
      requiresConnection: true,
      onPress: () => navigation.navigate("ScheduleMeeting", { conversationId: conversation.id })
    }
  ];
}
