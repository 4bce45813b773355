// Reads the source maps of `npm run bundle` and of the server's build.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const MAX_BYTECODE_BYTES = 10_000_000;
const BUILDS = [
  {
    directory: "apps/mobile/dist/release/_expo/static/js/android",
    expectedSource: "src/platform/native/index.ts"
  },
  {
    directory: "apps/mobile/dist/release/_expo/static/js/ios",
    expectedSource: "src/platform/native/index.ts"
  },
  { directory: "server/dist", expectedSource: "src/mail/smtp_mailer.ts" }
];

for (const { directory, expectedSource } of BUILDS) {
  const sources = readdirSync(directory)
    .filter(name => name.endsWith(".map"))
    .flatMap(name => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources)
    .filter(source => !source.includes("node_modules"));

  test(`${directory} contains the production adapters`, () => {
    assert.ok(sources.some(source => source.endsWith(expectedSource)));
  });

  test(`${directory} contains nothing from dev/`, () => {
    assert.deepEqual(
      sources.filter(source => /(^|\/)dev\//.test(source)),
      []
    );
  });
}

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bytecode is under ${MAX_BYTECODE_BYTES} bytes`, () => {
    const directory = `apps/mobile/dist/release/_expo/static/js/${platform}`;
    const fileName = readdirSync(directory).find(name => name.endsWith(".hbc"));
    const { size } = statSync(path.join(directory, fileName));
    assert.ok(size < MAX_BYTECODE_BYTES, `${fileName} has ${size} bytes`);
  });
}
