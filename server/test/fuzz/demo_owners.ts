import { OPTIONAL_MODULES } from "@tradehall/shared";
import { loadDemoDataOnce } from "../../dev/demo";
import { context } from "../support/test_server";
import { signInUser } from "../support/users";

const MAX_IDS_PER_COLUMN = 30;

async function queryRows(text, values = []) {
  return (await context.pool.query(text, values)).rows;
}

/** Each uuid column holds ids of one kind: `market_order_id` for the id of `market_orders`. */
function listIdColumns() {
  return queryRows(
    `SELECT table_name, column_name,
       CASE WHEN column_name = 'id' THEN regexp_replace(regexp_replace(table_name, 'ies$', 'y'), 's$', '') || '_id'
         ELSE column_name END AS kind,
       bool_or(column_name = 'business_id') OVER (PARTITION BY table_name) AS has_business_id
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND data_type = 'uuid'
     ORDER BY table_name, column_name`
  );
}

async function createIdLookup(businessId, columns) {
  const groups = [];
  for (const { table_name, column_name, kind, has_business_id } of columns) {
    const rows = await queryRows(
      `SELECT ${column_name} AS id FROM ${table_name}
       WHERE ${column_name} IS NOT NULL AND ${has_business_id ? "business_id = $1" : "$1::uuid IS NOT NULL"}
       ORDER BY ctid LIMIT ${MAX_IDS_PER_COLUMN}`,
      [businessId]
    );
    groups.push({ kind: `_${kind}`, isKey: column_name === "id", ids: rows.map(row => row.id) });
  }
  return name => {
    if (name === "businessId") return [businessId];
    const suffix = `_${name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}`;
    const matches = groups.filter(({ kind }) => kind.endsWith(suffix) || suffix.endsWith(kind));
    const keyMatches = matches.filter(group => group.isKey);
    return [...new Set((keyMatches.length > 0 ? keyMatches : matches).flatMap(group => group.ids))];
  };
}

/** Loads the demo data with every module on, and returns each business's signed-in owner. */
export async function createDemoOwners() {
  await loadDemoDataOnce(context);
  await queryRows("UPDATE businesses SET active_modules = $1", [OPTIONAL_MODULES]);
  await queryRows("UPDATE webhooks SET url = 'https://127.0.0.1/hook'");
  const columns = await listIdColumns();
  const rows = await queryRows(
    `SELECT membership.business_id, email FROM memberships membership
     JOIN roles role ON role.id = role_id AND kind = 'owner'
     JOIN users ON users.id = user_id
     ORDER BY email`
  );
  const owners = [];
  for (const { business_id: businessId, email } of rows) {
    const listIds = await createIdLookup(businessId, columns);
    owners.push({ ...(await signInUser(email)), businessId, listIds });
  }
  return owners;
}
