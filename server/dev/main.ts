import { stopOnSignal } from "../src/lifecycle";
import { createDevConfig } from "./dev_config";
import { startDevServer } from "./dev_server";

const config = createDevConfig(process.env);
stopOnSignal(await startDevServer(config));

const address = `http://localhost:${config.PORT}`;
console.log(`API ${address} · mailbox ${address}/dev/mail`);
