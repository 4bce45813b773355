import { z } from "zod";
import type { ServerModule } from "../modules/server_module";
import { defineClientEvent, type SocketContract } from "./events";

const pingEvent = defineClientEvent({
  type: "ping",
  summary: "Check that the connection is alive",
  payload: z.null(),
  handle: async () => undefined
});

export function createSocketContract(modules: readonly ServerModule[]): SocketContract {
  return {
    clientEvents: [pingEvent, ...modules.flatMap(module => module.clientEvents ?? [])],
    serverEvents: modules.flatMap(module => module.serverEvents ?? []),
    presenceListeners: modules.flatMap(module => module.onPresenceChange ?? [])
  };
}

/** Returns one OpenAPI schema for each direction, with a property for each event type. */
export function describeSocketContract(contract: SocketContract): z.ZodType[] {
  const clientEvents = contract.clientEvents.map(({ type, summary, payload, response }) => [
    type,
    z.object({ payload, response: response ?? z.null() }).describe(summary)
  ]);
  const serverEvents = contract.serverEvents.map(({ type, summary, payload }) => [
    type,
    z.object({ payload }).describe(summary)
  ]);
  return [
    z.object(Object.fromEntries(clientEvents)).meta({ id: "ClientEvents" }),
    z.object(Object.fromEntries(serverEvents)).meta({ id: "ServerEvents" })
  ];
}
