import type { ReactNode } from "react";
import type { Conversation } from "../types";

export function ConversationCallActions(_props: { conversation: Conversation }): ReactNode {
  return null;
}
