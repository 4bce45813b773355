import type { OpenSocket, Socket } from "../socket";

export const openNativeSocket: OpenSocket = (url, accessToken) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } }) as Socket;
