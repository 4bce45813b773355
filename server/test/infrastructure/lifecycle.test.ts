import { expect, it } from "vitest";
import { findFreePort } from "../../dev/child_process";
import { createServerContext } from "../../src/create_context";
import { startServer } from "../../src/lifecycle";
import { context } from "../support/test_server";

it("finishes a request in progress before stopping", async () => {
  const port = await findFreePort();
  const stoppingContext = createServerContext({ ...context.config, PORT: port });
  let stopped;
  const server = await startServer(stoppingContext, async (_request, response) => {
    stopped = server.stop();
    const { rows } = await stoppingContext.pool.query("SELECT 'finished' AS state");
    response.setHeader("Connection", "close").end(rows[0].state);
  });

  const response = await fetch(`http://127.0.0.1:${port}`);
  await stopped;

  expect(await response.text()).toBe("finished");
});
