import type { SheetAction } from "../../components/ui";
import type { Conversation } from "./types";

/** Returns the attachment sheet's entries that other features contribute. */
export function useExtraAttachmentActions(_conversation: Conversation): SheetAction[] {
  return [];
}
