import type { GroupDetailsInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { GroupForm } from "../components/GroupForm";
import { useChatMutation } from "../queries";

export function NewGroupDetailsScreen({
  navigation,
  route
}: ScreenProps<"NewGroupDetails">): ReactElement {
  const { t } = useTranslation();
  const id = useGeneratedId();
  const userIds = route.params.userIds.split(",");
  const creation = useChatMutation((api, details: GroupDetailsInput) =>
    api.post("/conversations/groups", { body: { ...details, id, userIds } })
  );

  async function createGroup(details: GroupDetailsInput): Promise<void> {
    await creation.mutateAsync(details);
    navigation.popTo("Tabs", { screen: "Chats" });
    navigation.navigate("Conversation", { conversationId: id });
  }

  return (
    <GroupForm
      title={t("chat.group.new")}
      subtitle={t("chat.memberCount", { count: userIds.length + 1 })}
      submitLabel={t("chat.group.create")}
      onSubmit={createGroup}
    />
  );
}
