// The two-instance tests, which also need `redis-server` and SeaweedFS's `weed` on PATH.
import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.ts";

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    globalSetup: ["test/support/global_setup.ts", "test/cluster/s3_setup.ts"],
    include: ["test/cluster/*.test.ts"],
    exclude: [],
    hookTimeout: 120_000,
    testTimeout: 60_000
  }
});
