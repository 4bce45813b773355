export function buildChatDefaultHandlers() {
  return {};
}
