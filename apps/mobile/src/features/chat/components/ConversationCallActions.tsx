import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import { CALL_ICONS } from "../../calls/callDisplay";
import { useStartCall } from "../../calls/useStartCall";
import type { Conversation } from "../types";

export function ConversationCallActions({
  conversation
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const startCall = useStartCall();
  if (conversation.isClosed) return null;
  return (["video", "voice"] as const).map(type => (
    <IconButton
      key={type}
      icon={CALL_ICONS[type]}
      label={t(`calls.start.${type}`)}
      requiresConnection
      onPress={() => startCall(conversation, type, conversation.kind === "group")}
    />
  ));
}
