import { MAX_GROUP_MEMBER_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Avatar,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import { useIsOnline } from "../../../services/appRuntime";
import { useChatMutation } from "../queries";
import type { Conversation, ConversationMember } from "../types";
import { useOpenConversation } from "../useOpenConversation";

export function GroupMembers({
  group,
  isAdmin
}: {
  group: Conversation;
  isAdmin: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const navigation = useStackNavigation();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const { openConversation } = useOpenConversation();
  const [selected, setSelected] = useState<ConversationMember | null>(null);
  const conversationId = group.id;
  const removal = useChatMutation((api, memberId: string) =>
    api.delete("/conversations/{conversationId}/members/{userId}", {
      path: { conversationId, userId: memberId }
    })
  );
  const adminToggle = useChatMutation((api, member: ConversationMember) =>
    api.put("/conversations/{conversationId}/members/{userId}", {
      path: { conversationId, userId: member.partyId },
      body: { isAdmin: !member.isAdmin }
    })
  );

  async function confirmRemoval({ partyId, name }: ConversationMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("chat.group.removeTitle", { name }),
      message: t("chat.group.removeMessage"),
      confirmLabel: t("chat.group.remove"),
      isDestructive: true
    });
    if (isConfirmed) removal.mutate(partyId, { onError: showErrorToast });
  }

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("chat.group.leaveTitle", { title: group.title }),
      message: t("chat.group.leaveMessage"),
      confirmLabel: t("chat.group.leave"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await removal
      .mutateAsync(userId)
      .then(() => navigation.popTo("Tabs", { screen: "Chats" }), showErrorToast);
  }

  return (
    <>
      <Section title={t("chat.group.members")}>
        <RowGroup>
          {isAdmin && group.members.length < MAX_GROUP_MEMBER_COUNT && (
            <ListRow
              title={t("chat.group.addMembers")}
              leading={<IconTile icon="account-plus-outline" tone="green" size={40} isRound />}
              onPress={() => navigation.navigate("AddGroupMembers", { conversationId })}
            />
          )}
          {group.members.map(member => (
            <ListRow
              key={member.partyId}
              title={member.partyId === userId ? t("chat.you") : member.name}
              subtitle={member.headline}
              leading={<Avatar name={member.name} url={member.avatarUrl} />}
              trailing={
                member.isAdmin ? <StatusBadge label={t("chat.group.admin")} tone="green" /> : null
              }
              onPress={member.partyId === userId ? undefined : () => setSelected(member)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          title={t("chat.group.leave")}
          titleTone="red"
          leading={<IconTile icon="logout" tone="red" />}
          trailing={null}
          disabled={!isOnline}
          onPress={confirmLeaving}
        />
      </RowGroup>
      {selected && (
        <ActionSheet
          title={selected.name}
          onClose={() => setSelected(null)}
          actions={[
            {
              label: t("chat.group.messageMember"),
              icon: "message-text-outline",
              requiresConnection: true,
              onPress: () => openConversation({ userId: selected.partyId })
            },
            {
              label: t("chat.info.viewProfile"),
              icon: "account-outline",
              tone: "blue",
              onPress: () => navigation.navigate("PersonProfile", { userId: selected.partyId })
            },
            isAdmin && {
              label: t(selected.isAdmin ? "chat.group.revokeAdmin" : "chat.group.makeAdmin"),
              icon: "shield-account-outline",
              tone: "amber",
              requiresConnection: true,
              onPress: () => adminToggle.mutate(selected, { onError: showErrorToast })
            },
            isAdmin && {
              label: t("chat.group.remove"),
              icon: "account-remove-outline",
              tone: "red",
              requiresConnection: true,
              onPress: () => confirmRemoval(selected)
            }
          ]}
        />
      )}
    </>
  );
}
