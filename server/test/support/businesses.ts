import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../src/db/transaction";
import { addActiveMember } from "../../src/modules/businesses/business_service";
import { createCashAccount } from "../../src/modules/ledger/ledger_service";
import { clock, context } from "./test_server";
import { createTestUser } from "./users";

export function buildBusinessInput(overrides = {}) {
  return {
    id: randomUUID(),
    name: "Corner Shop",
    industry: "retail",
    currency: "GBP",
    timeZone: "Europe/London",
    isTaxRegistered: true,
    pricesIncludeTax: false,
    defaultTaxRate: "0.2",
    location: { name: "Main", address: "" },
    ...overrides
  };
}

export async function createTestBusiness(overrides = {}) {
  const owner = await createTestUser("Test Owner");
  const { body } = await owner.client
    .post("/businesses")
    .send(buildBusinessInput(overrides))
    .expect(200);
  return {
    ...body.business,
    owner,
    path: `/businesses/${body.business.id}`,
    locationId: body.locations[0].id
  };
}

export async function addTestMember(business, roleKind, locationIds = null) {
  const user = await createTestUser();
  await runInTransaction(context.pool, transaction =>
    addActiveMember(transaction, {
      businessId: business.id,
      userId: user.userId,
      roleKind,
      locationIds,
      joinedAt: clock.getNow()
    })
  );
  return user;
}

export async function addMemberWithPermissions(business, permissions) {
  const user = await addTestMember(business, "staff");
  await context.pool.query(
    `WITH role AS (
       INSERT INTO roles (business_id, kind, name, permissions) VALUES ($1, 'custom', $2::text, $3) RETURNING id
     )
     UPDATE memberships SET role_id = role.id FROM role WHERE business_id = $1 AND user_id = $2::uuid`,
    [business.id, user.userId, permissions]
  );
  return user;
}

export async function removeTestMember(business, user) {
  await context.pool.query(
    "UPDATE memberships SET status = 'removed' WHERE business_id = $1 AND user_id = $2",
    [business.id, user.userId]
  );
}

/** Adds a location regardless of the plan's limit, and returns its id. */
export function addTestLocation(business, name = "Branch") {
  return runInTransaction(context.pool, async transaction => {
    const { rows } = await transaction.query(
      "INSERT INTO locations (business_id, name, address, created_at) VALUES ($1, $2, '', now()) RETURNING id",
      [business.id, name]
    );
    await createCashAccount(transaction, business.id, rows[0].id);
    return rows[0].id;
  });
}

export async function setActiveModules(business, modules) {
  await context.pool.query("UPDATE businesses SET active_modules = $2 WHERE id = $1", [
    business.id,
    modules
  ]);
}

export async function allowNegativeStock(business) {
  await context.pool.query("UPDATE businesses SET allows_negative_stock = true WHERE id = $1", [
    business.id
  ]);
}
