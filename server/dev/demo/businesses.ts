import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addActiveMember } from "../../src/modules/businesses/business_service";
import { setUpBusiness } from "../../src/modules/workspace/business_setup_service";
import type { DemoPeople } from "./people";

export interface DemoBusiness {
  owner: Member;
  locationId: string;
}

export const UK_SETTINGS = {
  currency: "GBP",
  timeZone: "Europe/London",
  isTaxRegistered: true,
  defaultTaxRate: "0.2"
};

export function toDemoBusiness(owner: Member): DemoBusiness {
  const [location] = owner.locations;
  if (!location) throw new Error(`businessId ${owner.business.id} has no location`);
  return { owner, locationId: location.id };
}

export async function createGrocery(
  context: ServerContext,
  people: DemoPeople
): Promise<DemoBusiness> {
  const owner = await setUpBusiness(context, people.owner.userId, {
    ...UK_SETTINGS,
    id: randomUUID(),
    name: "Juniper Grocers",
    industry: "retail",
    pricesIncludeTax: true,
    location: { name: "High Street", address: "14 High Street, Bristol BS1 2AW" }
  });
  await runInTransaction(context.pool, transaction =>
    addActiveMember(transaction, {
      businessId: owner.business.id,
      userId: people.cashier.userId,
      roleKind: "cashier",
      locationIds: null,
      joinedAt: context.clock.getNow()
    })
  );
  return toDemoBusiness(owner);
}

export async function createDairy(
  context: ServerContext,
  people: DemoPeople
): Promise<DemoBusiness> {
  const owner = await setUpBusiness(context, people.supplier.userId, {
    ...UK_SETTINGS,
    id: randomUUID(),
    name: "Valley Dairy",
    industry: "manufacturing",
    pricesIncludeTax: false,
    location: { name: "Home Farm", address: "Home Farm, Chew Valley BS40 8SZ" }
  });
  return toDemoBusiness(owner);
}
