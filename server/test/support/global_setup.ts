import { createTemporaryDatabase, dropTemporaryDatabase } from "../../dev/database";
import { migrateDatabase } from "../../src/db/migrate";

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropTemporaryDatabase(templateUrl);
}
