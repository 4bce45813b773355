import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi";
import { ROUTES } from "../src/modules";

await writeFile("openapi.json", `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`);
