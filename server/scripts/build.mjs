import { rm } from "node:fs/promises";
import { build } from "esbuild";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: { main: "src/main.ts", cli: "src/cli/main.ts" },
  outdir: "dist",
  bundle: true,
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
  packages: "external",
  // The shared package is TypeScript source, so it is inlined instead of loaded at run time.
  alias: { "@tradehall/shared": "../packages/shared/src/index.ts" },
  logLevel: "info"
});
