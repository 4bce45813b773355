import { WebSocket } from "ws";

/** Opens a socket as the phone does: the token is a header, and a failure shows only as a close. */
export function openNodeSocket(url, accessToken) {
  const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${accessToken}` } });
  return socket.on("error", () => undefined);
}
