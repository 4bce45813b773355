import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ConversationContent } from "../components/ConversationContent";
import { MemberPicker } from "../components/MemberPicker";
import { useChatMutation } from "../queries";

export function AddGroupMembersScreen({ route }: ScreenProps<"AddGroupMembers">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showErrorToast } = useFeedback();
  const { conversationId } = route.params;
  const { mutate, isPending } = useChatMutation((api, userIds: string[]) =>
    api.post("/conversations/{conversationId}/members", {
      path: { conversationId },
      body: { userIds }
    })
  );
  const title = t("chat.group.addMembers");
  return (
    <ConversationContent conversationId={conversationId} title={title}>
      {group => (
        <MemberPicker
          title={title}
          memberIds={group.members.map(member => member.partyId)}
          submitLabel={t("chat.group.add")}
          isSubmitting={isPending}
          onSubmit={userIds => mutate(userIds, { onSuccess: goBack, onError: showErrorToast })}
        />
      )}
    </ConversationContent>
  );
}
