import type { IncomingMessage } from "node:http";

/** A browser cannot set a handshake header, so the preview sends its token in the address. */
export function moveTokenToHeader(request: IncomingMessage): void {
  const [path, query] = (request.url ?? "").split("?");
  const accessToken = new URLSearchParams(query).get("accessToken");
  if (!accessToken) return;
  request.headers.authorization = `Bearer ${accessToken}`;
  request.url = path;
}
