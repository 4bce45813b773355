import { execFileSync } from "node:child_process";
import { createTemporaryDatabase, dropTemporaryDatabase } from "../../dev/database";
import { migrateDatabase } from "../../src/db/migrate";

/** Builds the server for tests that start it as a process, and migrates the template database. */
export default async function setUpTests(project) {
  execFileSync(process.execPath, ["scripts/build.mjs"], { stdio: "pipe" });
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropTemporaryDatabase(templateUrl);
}
