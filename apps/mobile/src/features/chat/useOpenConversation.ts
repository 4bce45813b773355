import { useMutation } from "@tanstack/react-query";
import { useFeedback } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useApi } from "../../services/account";

export type ConversationTarget = { userId: string } | { businessId: string };

/** Finds or creates the conversation with a person or a business, and shows it. */
export function useOpenConversation(method: "push" | "replace" = "push"): {
  openConversation(target: ConversationTarget): void;
  isOpening: boolean;
} {
  const api = useApi();
  const navigation = useStackNavigation();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: (body: ConversationTarget) => api.post("/conversations", { body }),
    onSuccess: ({ id }) => navigation[method]("Conversation", { conversationId: id }),
    onError: showErrorToast
  });
  return { openConversation: mutate, isOpening: isPending };
}
