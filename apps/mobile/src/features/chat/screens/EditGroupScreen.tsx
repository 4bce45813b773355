import type { GroupDetailsInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ConversationContent } from "../components/ConversationContent";
import { GroupForm } from "../components/GroupForm";
import { useChatMutation } from "../queries";

export function EditGroupScreen({ route }: ScreenProps<"EditGroup">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { conversationId } = route.params;
  const { mutateAsync } = useChatMutation((api, body: GroupDetailsInput) =>
    api.put("/conversations/{conversationId}", { path: { conversationId }, body })
  );
  const title = t("chat.group.edit");
  return (
    <ConversationContent conversationId={conversationId} title={title}>
      {group => (
        <GroupForm
          title={title}
          group={group}
          submitLabel={t("common.save")}
          onSubmit={details => mutateAsync(details).then(goBack)}
        />
      )}
    </ConversationContent>
  );
}
