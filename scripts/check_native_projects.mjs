// Checks the native projects as far as is possible without the Android SDK or Xcode.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { XMLParser } from "fast-xml-parser";
import { parse as parsePlist } from "plist";

const APP_DIRECTORY = path.resolve("apps/mobile");
const DEBUG_ENTRY = "apps/mobile/dev/phone";

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), "utf8");
}

function runAutolinking(...args) {
  const script = path.resolve("node_modules/expo/bin/autolinking");
  return JSON.parse(
    execFileSync("node", [script, ...args, "--json"], { cwd: APP_DIRECTORY, encoding: "utf8" })
  );
}

const nativeDependencies = Object.keys(JSON.parse(readAppFile("package.json")).dependencies).filter(
  name =>
    name !== "react-native" &&
    ["android", "ios"].some(directory => existsSync(path.join("node_modules", name, directory)))
);
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true
});
const { manifest } = xmlParser.parse(readAppFile("android/app/src/main/AndroidManifest.xml"), true);
const infoPlist = parsePlist(readAppFile("ios/Tradehall/Info.plist"));

for (const platform of ["android", "ios"]) {
  test(`every native dependency autolinks on ${platform}`, () => {
    const linkedNames = [
      ...Object.keys(runAutolinking("react-native-config", "--platform", platform).dependencies),
      ...runAutolinking("resolve", "--platform", platform).modules.map(module => module.packageName)
    ];
    assert.deepEqual(
      nativeDependencies.filter(name => !linkedNames.includes(name)),
      []
    );
  });
}

test("no native dependency is installed in two versions", () => {
  assert.deepEqual(runAutolinking("verify", "--platform", "native").duplicates, []);
});

test("codegen generates artifacts for both platforms", context => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "tradehall-codegen-"));
  context.after(() => rmSync(outputDirectory, { recursive: true }));
  const script = "node_modules/react-native/scripts/generate-codegen-artifacts.js";
  execFileSync("node", [
    script,
    "--path",
    APP_DIRECTORY,
    "--targetPlatform",
    "all",
    "--outputPath",
    outputDirectory
  ]);
  const extensions = readdirSync(outputDirectory, { recursive: true }).map(name =>
    path.extname(name)
  );
  assert.ok(extensions.includes(".java") && extensions.includes(".mm"));
});

test("the Android manifest disables backup", () => {
  assert.equal(manifest.application.allowBackup, "false");
});

test("the Android manifest requests only the permissions that the app uses", () => {
  const names = manifest["uses-permission"].map(permission => permission.name.split(".").at(-1));
  assert.deepEqual(names.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "VIBRATE",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE"
  ]);
});

test("both platforms open tradehall:// links", () => {
  assert.ok(
    manifest.application.activity["intent-filter"].some(
      filter => filter.data?.scheme === "tradehall"
    )
  );
  assert.ok(infoPlist.CFBundleURLTypes.some(type => type.CFBundleURLSchemes.includes("tradehall")));
});

test("both platforms are named Tradehall", () => {
  assert.match(readAppFile("android/app/src/main/res/values/strings.xml"), /"app_name">Tradehall</);
  assert.equal(infoPlist.CFBundleDisplayName, "Tradehall");
});

test("Info.plist explains each permission", () => {
  for (const capability of [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
    "Microphone",
    "PhotoLibrary",
    "PhotoLibraryAdd"
  ]) {
    assert.match(infoPlist[`NS${capability}UsageDescription`], /^Tradehall /);
  }
});

for (const language of ["es", "fr"]) {
  test(`each permission's explanation is translated into ${language}`, () => {
    const strings = readAppFile(`ios/Tradehall/Supporting/${language}.lproj/InfoPlist.strings`);
    const keys = Object.keys(infoPlist).filter(key => key.endsWith("UsageDescription"));
    assert.deepEqual(
      keys.filter(key => !strings.includes(`${key} =`)),
      []
    );
  });
}

test("debug builds start from the dev entry", () => {
  assert.ok(existsSync(`${DEBUG_ENTRY}.ts`));
  assert.ok(
    readAppFile("android/app/src/main/java/app/tradehall/MainApplication.kt").includes(
      `"${DEBUG_ENTRY}"`
    )
  );
  assert.ok(readAppFile("ios/Tradehall/AppDelegate.swift").includes(`"${DEBUG_ENTRY}"`));
});

test("Gradle applies the build settings", () => {
  assert.match(readAppFile("android/app/build.gradle"), /react-native-config.*dotenv\.gradle/);
});
