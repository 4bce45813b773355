import { SOCKET_PATH } from "@tradehall/shared";
import supertest from "supertest";
import { startServerInstance } from "../../dev/server_instance";
import { connectSocket } from "./sockets";

/** An instance uses the system clock, so set the test clock to it before issuing tokens. */
export async function startInstance(config) {
  const instance = await startServerInstance(config);
  return {
    ...instance,
    createClient: (user?) =>
      user
        ? supertest.agent(instance.url).auth(user.tokens.accessToken, { type: "bearer" })
        : supertest.agent(instance.url),
    connectSocket: user => connectSocket(user, { url: instance.url + SOCKET_PATH })
  };
}
