import type { ReactNode } from "react";
import type { Conversation } from "../types";

export function ConversationCallBanner(_props: { conversation: Conversation }): ReactNode {
  return null;
}
