import { buildPage } from "../support/fixtures";

export function buildChatDefaultHandlers() {
  return {
    "GET /me/inbox": { unreadConversationCount: 0, archivedConversationCount: 0, undelivered: [] },
    "GET /conversations": buildPage([])
  };
}
