import type { OpenSocket, Socket } from "../../src/platform/socket";

// A browser cannot set a handshake header. The server's dev entry moves this parameter into it.
export const openBrowserSocket: OpenSocket = (url, accessToken) =>
  new WebSocket(`${url}?accessToken=${accessToken}`) as Socket;
