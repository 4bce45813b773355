export function ChatListScreen(): null {
  return null;
}
