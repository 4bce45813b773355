import { useIsFocused } from "@react-navigation/native";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import { useFeedback, type QueryState } from "../../components/ui";
import { useAccount, useApi } from "../../services/account";
import type { operations } from "../../services/api/generated";
import type { ApiClient, Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import type { Timeline } from "./timeline";
import { getTimelineKey, storeMessage, syncTimeline } from "./timelineCache";
import type { Conversation, ConversationSummary, Message } from "./types";

const CHAT_KEY = ["chat"];
/** The lists and counts that span conversations. */
export const OVERVIEW_KEYS = { lists: [...CHAT_KEY, "list"], inbox: [...CHAT_KEY, "inbox"] };

type QueryOf<Operation extends keyof operations> = Required<
  NonNullable<operations[Operation]["parameters"]["query"]>
>;
export type ConversationFilter = QueryOf<"listConversations">["filter"];
export type SharedFileKind = QueryOf<"listSharedFiles">["kind"];
export type ConversationSettings = Partial<
  Pick<Conversation, "isPinned" | "isMuted" | "isArchived">
>;

export function useConversations(
  filter: ConversationFilter,
  search = ""
): PagedQuery<ConversationSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...OVERVIEW_KEYS.lists, filter],
    // A covered list ignores events, and reloads when it is shown again.
    subscribed: useIsFocused(),
    search,
    fetchPage: (cursor, signal) =>
      api.get("/conversations", { query: { filter, search, cursor }, signal })
  });
}

export function useInboxQuery(): UseQueryResult<
  operations["getInbox"]["responses"][200]["content"]["application/json"]
> {
  const api = useApi();
  return useQuery({
    queryKey: OVERVIEW_KEYS.inbox,
    queryFn: ({ signal }) => api.get("/me/inbox", { signal })
  });
}

export function useTimelineQuery(
  conversationId: string,
  anchorNumber: number | null
): UseQueryResult<Timeline> {
  const account = useAccount();
  return useQuery({
    queryKey: getTimelineKey(conversationId, anchorNumber),
    queryFn: () => syncTimeline(account, conversationId, anchorNumber),
    ...(anchorNumber !== null && { gcTime: 0, meta: { isTransient: true } })
  });
}

export function useConversationQuery(conversationId: string): QueryState<Conversation> {
  const { data, error, isPaused, refetch } = useTimelineQuery(conversationId, null);
  return { data: data?.conversation, error, isPaused, refetch };
}

export function useMessageSearch(
  search: string,
  conversationId?: string
): PagedQuery<Schemas["MessageSearchResult"]> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...CHAT_KEY, "search", conversationId],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/messages", { query: { search, conversationId, cursor }, signal })
  });
}

export function useSharedFiles(conversationId: string, kind: SharedFileKind): PagedQuery<Message> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...CHAT_KEY, "files", conversationId, kind],
    fetchPage: (cursor, signal) =>
      api.get("/conversations/{conversationId}/files", {
        path: { conversationId },
        query: { kind, cursor },
        signal
      })
  });
}

/** A write to a conversation, after which the chat data on screen is reloaded. */
export function useChatMutation<Input, Result>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CHAT_KEY })
  });
}

export function useChangeSettings(): (
  conversationId: string,
  settings: ConversationSettings
) => void {
  const { showErrorToast } = useFeedback();
  const { mutateAsync } = useChatMutation(
    (api, { conversationId, body }: { conversationId: string; body: ConversationSettings }) =>
      api.patch("/conversations/{conversationId}/settings", { path: { conversationId }, body })
  );
  return (conversationId, body) => void mutateAsync({ conversationId, body }).catch(showErrorToast);
}

/** Returns a function that sends a change to a message, and resolves with whether it was saved. */
export function useMessageChange(): (
  sendRequest: (api: ApiClient) => Promise<Message>
) => Promise<boolean> {
  const account = useAccount();
  const { showErrorToast } = useFeedback();
  return async sendRequest => {
    try {
      storeMessage(account, await sendRequest(account.api));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
