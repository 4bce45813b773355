import type { ReactElement } from "react";
import { QueryContent, Screen } from "../../../components/ui";
import { useConversationQuery } from "../queries";
import type { Conversation } from "../types";

interface ConversationContentProps {
  conversationId: string;
  /** Shown until the conversation has loaded. */
  title: string;
  /** Renders the entire screen. */
  children(conversation: Conversation): ReactElement;
}

export function ConversationContent({
  conversationId,
  title,
  children
}: ConversationContentProps): ReactElement {
  return (
    <QueryContent
      query={useConversationQuery(conversationId)}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {children}
    </QueryContent>
  );
}
