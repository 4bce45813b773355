export const SOCKET_PATH = "/ws";
export const MAX_FRAME_BYTES = 64 * 1024;

/** The close codes that the server sends. Those below 4000 are defined by RFC 6455. */
export const SOCKET_CLOSE_CODES = {
  serverStopping: 1001,
  malformedFrame: 1007,
  frameTooLarge: 1009,
  unauthenticated: 4401,
  tooManySockets: 4409,
  eventsMissed: 4410,
  tooManyFrames: 4429
} as const;
