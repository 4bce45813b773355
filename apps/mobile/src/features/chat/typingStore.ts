import { createStore, useStore } from "zustand";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import type { ServerPayload } from "../../services/realtime/types";

export const TYPING_SEND_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

type Typist = ServerPayload<"conversation.typing">;

const getTypingStore = memoizePerAccount(() => createStore(() => ({ typists: [] as Typist[] })));

function removeTypists(account: Account, isMatch: (typist: Typist) => boolean): void {
  getTypingStore(account).setState(({ typists }) => ({
    typists: typists.filter(typist => !isMatch(typist))
  }));
}

export function addTypist(account: Account, typist: Typist): void {
  getTypingStore(account).setState(({ typists }) => ({ typists: [...typists, typist] }));
  setTimeout(() => removeTypists(account, other => other === typist), TYPING_TIMEOUT_MS);
}

export function clearTypist(account: Account, conversationId: string, userId: string): void {
  removeTypists(
    account,
    typist => typist.conversationId === conversationId && typist.userId === userId
  );
}

export function useTypistName(conversationId: string): string | undefined {
  return useStore(
    getTypingStore(useAccount()),
    state => state.typists.find(typist => typist.conversationId === conversationId)?.name
  );
}
