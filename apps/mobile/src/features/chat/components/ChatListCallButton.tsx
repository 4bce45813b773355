import type { ReactNode } from "react";

export function ChatListCallButton(): ReactNode {
  return null;
}
