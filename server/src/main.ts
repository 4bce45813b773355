import { createApiServer } from "./api_server";
import { parseConfig } from "./config";
import { createServerContext } from "./create_context";
import { startServer, stopOnSignal } from "./lifecycle";

const context = createServerContext(parseConfig(process.env));
stopOnSignal(await startServer(context, createApiServer(context)));
