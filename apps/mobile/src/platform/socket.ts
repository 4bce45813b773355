/** The part of the standard WebSocket interface that the app uses. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

/** Opens a WebSocket whose handshake carries `accessToken`. */
export type OpenSocket = (url: string, accessToken: string) => Socket;
