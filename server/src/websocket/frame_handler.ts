import { z } from "zod";
import type { ServerContext } from "../context";
import { ApiError, parseInput, type Problem } from "../http/api_error";
import type { Caller } from "../http/route";
import type { ClientEvent } from "./events";

const clientFrameSchema = z.object({
  type: z.string().max(60),
  requestId: z.int().optional(),
  payload: z.unknown()
});
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Returns null unless `text` is a JSON frame. */
export function parseFrame(text: string): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Runs the frame's handler and returns the content of its acknowledgement. It never rejects. */
export async function handleFrame(
  context: ServerContext,
  clientEvents: readonly ClientEvent[],
  caller: Caller,
  frame: ClientFrame
): Promise<{ payload: unknown } | { problem: Problem }> {
  try {
    const event = clientEvents.find(event => event.type === frame.type);
    if (!event) throw new ApiError("NOT_FOUND", `no client event has type ${frame.type}`);
    const payload = parseInput(event.payload, frame.payload);
    const result = await event.handle({ context, caller, payload });
    return { payload: event.response ? event.response.parse(result) : null };
  } catch (error) {
    if (error instanceof ApiError) return { problem: error.problem };
    context.logger.error({ err: error, type: frame.type, ...caller }, "socket event failed");
    return { problem: new ApiError("INTERNAL_ERROR", `event ${frame.type} failed`).problem };
  }
}
