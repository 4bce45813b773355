import { getMessageStatus } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, Sheet, Text } from "../../../components/ui";
import type { Conversation, Message } from "../types";
import { StatusMark } from "./StatusMark";

interface DetailSheetProps {
  conversation: Conversation;
  message: Message;
  onClose(): void;
}

export function ReactionsSheet({ conversation, message, onClose }: DetailSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("chat.message.reactions")} onClose={onClose}>
      {message.reactions.map(({ userId, name, emoji }) => (
        <ListRow
          key={userId}
          title={name}
          leading={
            <Avatar
              name={name}
              url={conversation.members.find(member => member.partyId === userId)?.avatarUrl}
            />
          }
          trailing={<Text variant="screenTitle">{emoji}</Text>}
        />
      ))}
    </Sheet>
  );
}

/** How far a message has come for each member, readers first. */
export function ReceiptsSheet({ conversation, message, onClose }: DetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const recipients = conversation.members
    .filter(member => member.partyId !== message.partyId)
    .sort((a, b) => b.readNumber - a.readNumber || b.deliveredNumber - a.deliveredNumber);
  return (
    <Sheet title={t("chat.message.receipts")} onClose={onClose}>
      {recipients.map(member => {
        const status = getMessageStatus(message.number, [member]);
        return (
          <ListRow
            key={member.partyId}
            title={member.name}
            subtitle={t(`chat.status.${status}`)}
            leading={<Avatar name={member.name} url={member.avatarUrl} />}
            trailing={<StatusMark status={status} />}
          />
        );
      })}
    </Sheet>
  );
}
