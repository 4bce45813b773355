import { useTranslation } from "react-i18next";
import type { SheetAction } from "../../components/ui";
import { useChangeSettings } from "./queries";
import type { ConversationSummary } from "./types";

/** Pin, mute and archive, each as the opposite of its present state. */
export function useConversationActions({
  id,
  isPinned,
  isMuted,
  isArchived
}: ConversationSummary): SheetAction[] {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const actions: SheetAction[] = [
    {
      label: t(isPinned ? "chat.list.unpin" : "chat.list.pin"),
      icon: isPinned ? "pin-off-outline" : "pin-outline",
      onPress: () => changeSettings(id, { isPinned: !isPinned })
    },
    {
      label: t(isMuted ? "chat.list.unmute" : "chat.list.mute"),
      icon: isMuted ? "bell-outline" : "bell-off-outline",
      tone: "amber",
      onPress: () => changeSettings(id, { isMuted: !isMuted })
    },
    {
      label: t(isArchived ? "chat.list.unarchive" : "chat.list.archive"),
      icon: isArchived ? "archive-arrow-up-outline" : "archive-arrow-down-outline",
      tone: "blue",
      onPress: () => changeSettings(id, { isArchived: !isArchived })
    }
  ];
  return actions.map(action => ({ ...action, requiresConnection: true }));
}
