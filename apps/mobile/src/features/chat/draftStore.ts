import { useStore } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import { createPersistedStore } from "../../services/storedState";

const getDraftStore = memoizePerAccount(account =>
  createPersistedStore<Record<string, string>>(account.storage.state, "chatDrafts", {})
);

/** The unsent text of a conversation. It stays on this phone. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const store = getDraftStore(useAccount());
  function setDraft(text: string): void {
    const drafts = { ...store.getState(), [conversationId]: text };
    if (!text) delete drafts[conversationId];
    store.setState(drafts, true);
  }
  return [useStore(store, drafts => drafts[conversationId] ?? ""), setDraft];
}
