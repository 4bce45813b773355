import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi";
import { ROUTES, SOCKET_CONTRACT } from "../src/modules";

const document = createOpenApiDocument(ROUTES, SOCKET_CONTRACT);
await writeFile("openapi.json", `${JSON.stringify(document, null, 2)}\n`);
