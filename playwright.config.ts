import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";
import { API_PORT, DEVICE_OPTIONS, PREVIEW_URL } from "./e2e/support/environment";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
// Calls and voice messages get a generated camera and microphone, and peers connect over loopback.
const FAKE_MEDIA_ARGUMENTS = [
  "--use-fake-device-for-media-stream",
  "--use-fake-ui-for-media-stream",
  "--allow-loopback-in-peer-connection"
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...DEVICE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: FAKE_MEDIA_ARGUMENTS }
  },
  projects: [
    { name: "e2e", testMatch: "**/*.spec.ts", testIgnore: "screenshots/**" },
    {
      name: "screenshots",
      testMatch: "screenshots/*.spec.ts",
      use: { contextOptions: { reducedMotion: "reduce" } }
    }
  ],
  webServer: {
    command: "npm run build:preview --workspace apps/mobile && npm run dev:e2e --prefix server",
    env: { PORT: String(API_PORT) },
    url: PREVIEW_URL,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 }
  }
});
