import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline } from "../../../services/appRuntime";
import { ConversationContent } from "../components/ConversationContent";
import { useConversationSubtitle } from "../components/ConversationTitle";
import { GroupMembers } from "../components/GroupMembers";
import { SafetyRows } from "../components/SafetyRows";
import { useChangeSettings } from "../queries";
import type { Conversation } from "../types";

const SETTINGS = [
  { name: "isPinned", label: "chat.list.pin", icon: "pin-outline", tone: "green" },
  { name: "isMuted", label: "chat.list.mute", icon: "bell-off-outline", tone: "amber" },
  { name: "isArchived", label: "chat.list.archive", icon: "archive-outline", tone: "blue" }
] as const;

function ConversationInfo({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const changeSettings = useChangeSettings();
  const subtitle = useConversationSubtitle(conversation);
  const { id: conversationId, otherUserId, otherBusinessId, inboxName } = conversation;
  const isAdmin = conversation.members.some(
    member => member.partyId === conversation.partyId && member.isAdmin
  );

  function openProfile(): void {
    if (otherUserId) navigation.navigate("PersonProfile", { userId: otherUserId });
    if (otherBusinessId) navigation.navigate("BusinessProfile", { businessId: otherBusinessId });
  }

  return (
    <Screen
      title={t("chat.info.title")}
      isGrouped
      actions={
        isAdmin && (
          <IconButton
            icon="pencil-outline"
            label={t("chat.group.edit")}
            onPress={() => navigation.navigate("EditGroup", { conversationId })}
          />
        )
      }
    >
      <ScrollContent>
        <Column align="center" gap="xs">
          <Avatar name={conversation.title} url={conversation.pictureUrl} size={96} />
          <Text variant="screenTitle" align="center">
            {conversation.title}
          </Text>
          <Text variant="secondary" align="center">
            {subtitle}
          </Text>
        </Column>
        {inboxName && (
          <Banner
            tone="blue"
            icon="storefront-outline"
            message={t("chat.info.sharedInbox", { name: inboxName })}
          />
        )}
        <RowGroup>
          {conversation.kind !== "group" && !conversation.isClosed && (
            <ListRow
              title={t("chat.info.viewProfile")}
              leading={<IconTile icon="account-outline" tone="green" />}
              onPress={openProfile}
            />
          )}
          <ListRow
            title={t("chat.shared.title")}
            leading={<IconTile icon="image-multiple-outline" tone="violet" />}
            onPress={() => navigation.navigate("SharedFiles", { conversationId })}
          />
          <ListRow
            title={t("chat.search.title")}
            leading={<IconTile icon="magnify" tone="orange" />}
            onPress={() => navigation.navigate("MessageSearch", { conversationId })}
          />
        </RowGroup>
        <Card>
          {SETTINGS.map(({ name, label, icon, tone }) => (
            <SwitchRow
              key={name}
              label={t(label)}
              hint={name === "isMuted" ? t("chat.info.muteHint") : undefined}
              leading={<IconTile icon={icon} tone={tone} />}
              value={conversation[name]}
              isDisabled={!isOnline}
              onChange={value => changeSettings(conversationId, { [name]: value })}
            />
          ))}
        </Card>
        {conversation.kind === "direct" && otherUserId && !conversation.isClosed && (
          <SafetyRows userId={otherUserId} name={conversation.title} />
        )}
        {conversation.kind === "group" && <GroupMembers group={conversation} isAdmin={isAdmin} />}
      </ScrollContent>
    </Screen>
  );
}

export function ConversationInfoScreen({ route }: ScreenProps<"ConversationInfo">): ReactElement {
  const { t } = useTranslation();
  return (
    <ConversationContent conversationId={route.params.conversationId} title={t("chat.info.title")}>
      {conversation => <ConversationInfo conversation={conversation} />}
    </ConversationContent>
  );
}
