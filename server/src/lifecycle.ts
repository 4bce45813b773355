import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { ServerContext } from "./context";
import { closeServerContext } from "./create_context";
import { startJobRunner } from "./jobs/job_runner";
import { JOB_HANDLERS, SOCKET_CONTRACT } from "./modules";
import { attachSocketServer } from "./websocket/socket_server";

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  httpServer: Server;
  /** Closes the sockets, finishes the requests and jobs in progress, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(
  context: ServerContext,
  listener: RequestListener
): Promise<RunningServer> {
  const jobRunner = await startJobRunner(context, JOB_HANDLERS);
  const httpServer = createServer(listener).listen(context.config.PORT, context.config.HOST);
  const socketServer = attachSocketServer(context, httpServer, SOCKET_CONTRACT);
  await once(httpServer, "listening");
  context.logger.info({ address: httpServer.address() }, "server listening");

  return {
    httpServer,
    async stop() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), "close"), socketServer.stop(), jobRunner.stop()]);
      clearTimeout(timeout);
      await closeServerContext(context);
    }
  };
}

export function stopOnSignal(server: Pick<RunningServer, "stop">): void {
  const signals = [once(process, "SIGTERM"), once(process, "SIGINT")];
  void Promise.race(signals).then(() => server.stop());
}
