import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export interface ChildProcess {
  pid: number;
  /** Resolves once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts a process, and resolves once `checkIsReady` resolves with true. */
export async function startChildProcess(
  [command = "", ...commandArguments]: string[],
  checkIsReady: () => Promise<boolean>,
  options: { env?: NodeJS.ProcessEnv; stdio?: "inherit" | "ignore" } = {}
): Promise<ChildProcess> {
  const child = spawn(command, commandArguments, { stdio: "ignore", ...options });
  await once(child, "spawn");
  const exited = once(child, "exit");
  async function stopProcess(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exited;
  }

  const deadlineMs = performance.now() + START_TIMEOUT_MS;
  while (!(await checkIsReady().catch(() => false))) {
    if (child.exitCode !== null || performance.now() > deadlineMs) {
      await stopProcess("SIGKILL");
      throw new Error(`${command} did not become ready; exit code ${child.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { pid: Number(child.pid), stop: stopProcess };
}
