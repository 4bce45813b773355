import { useMutation } from "@tanstack/react-query";
import type { CallType } from "@tradehall/shared";
import { useFeedback } from "../../components/ui";
import { useAccount } from "../../services/account";
import type { Conversation } from "../chat/types";
import { startCall } from "./callActions";

type CallableConversation = Pick<Conversation, "id" | "title" | "pictureUrl">;
type CallRecipient = { conversationId: string } | { userId: string };

/** The returned function joins the conversation's call if one is running. */
export function useStartCall(): (
  conversation: CallableConversation,
  type: CallType,
  isMeeting?: boolean
) => void {
  const account = useAccount();
  return ({ id, title, pictureUrl }, type, isMeeting = false) =>
    startCall(account, { conversationId: id, title, pictureUrl, type, isMeeting });
}

/** Like `useStartCall`, where the conversation has not been loaded. */
export function useCallConversation(): {
  callConversation(recipient: CallRecipient, type: CallType): void;
  isStarting: boolean;
} {
  const { api } = useAccount();
  const { showErrorToast } = useFeedback();
  const startConversationCall = useStartCall();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ recipient }: { recipient: CallRecipient; type: CallType }) =>
      "userId" in recipient
        ? api.post("/conversations", { body: recipient })
        : api.get("/conversations/{conversationId}", { path: recipient }),
    onSuccess: (conversation, { type }) => startConversationCall(conversation, type),
    onError: showErrorToast
  });
  return {
    callConversation: (recipient, type) => mutate({ recipient, type }),
    isStarting: isPending
  };
}
