import { defineConfig } from "vitest/config";

export default defineConfig({
  // The shared package must use this directory's copies, since the root may have no node_modules.
  resolve: { dedupe: ["big.js", "currency-codes", "zod"] },
  test: {
    globalSetup: "test/support/global_setup.ts",
    setupFiles: "test/support/setup_server.ts",
    exclude: ["node_modules", "test/cluster"],
    hookTimeout: 60_000,
    testTimeout: 30_000
  }
});
