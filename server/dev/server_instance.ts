import packageJson from "../package.json";
import type { Config } from "../src/config";
import { findFreePort, startChildProcess, type ChildProcess } from "./child_process";

// The benchmark's memory figure depends on Node's options, so they are those of `npm start`.
const START_ARGUMENTS = packageJson.scripts.start.split(" ").slice(1);

export interface ServerInstance extends ChildProcess {
  url: string;
}

/** Starts the production build in its own process, on a free loopback port. Build it first. */
export async function startServerInstance(config: Config): Promise<ServerInstance> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = { ...config, HOST: "127.0.0.1", PORT: port, NODE_ENV: "production" };
  const child = await startChildProcess(
    [process.execPath, ...START_ARGUMENTS],
    async () => (await fetch(`${url}/ready`)).ok,
    {
      env: Object.fromEntries(
        Object.entries(settings).map(([name, value]) => [name, String(value)])
      ),
      stdio: "inherit"
    }
  );
  return { ...child, url };
}
