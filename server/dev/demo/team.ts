import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { changeBusinessSettings } from "../../src/modules/team/business_settings_service";
import { answerInvitation, inviteMember } from "../../src/modules/team/invitation_service";
import { addLocation } from "../../src/modules/team/location_service";
import { activateProPlan, issueActivationCode } from "../../src/modules/team/plan_service";
import { createRole, listRoles } from "../../src/modules/team/role_service";
import type { DemoData } from "./demo_data";
import { createDemoUser } from "./people";

const MANAGER = {
  email: "sam@juniper.test",
  name: "Sam Whitlock",
  headline: "Manager at Juniper Grocers"
};
const STOCK_KEEPER = {
  email: "noor@juniper.test",
  name: "Noor Haddad",
  headline: "Keeps the shelves full"
};

async function getRoleId(context: ServerContext, owner: Member, kind: string): Promise<string> {
  const role = (await listRoles(context, owner)).find(role => role.kind === kind);
  if (!role) throw new Error(`businessId ${owner.business.id} has no role of kind ${kind}`);
  return role.id;
}

/** Moves the grocery to Pro, adds Market Hall and the team, and reloads `demo.grocery.owner`. */
export async function createDemoTeam(
  context: ServerContext,
  { grocery, people }: DemoData
): Promise<void> {
  const { owner } = grocery;
  await activateProPlan(
    context,
    owner,
    await issueActivationCode(context.pool, context.clock.getNow())
  );
  await changeBusinessSettings(context, owner, {
    ...owner.business,
    description: "A neighbourhood grocer with bread baked each morning.",
    address: "14 High Street, Bristol BS1 2AW",
    taxNumber: "GB 123 4567 89",
    receiptFooter: "Thank you for shopping local."
  });
  const marketHall = {
    id: randomUUID(),
    name: "Market Hall",
    address: "Stall 12, Corn Street, Bristol BS1 1JQ"
  };
  // Locations are listed by creation time, and a test's clock can stand still.
  const laterClock = { getNow: () => new Date(context.clock.getNow().getTime() + 1) };
  await addLocation({ ...context, clock: laterClock }, owner, marketHall);

  const stockRole = await createRole(context, owner, {
    name: "Stock keeper",
    permissions: ["products.manage", "inventory.count", "inventory.adjust"]
  });
  const teammates = [
    { person: MANAGER, roleId: await getRoleId(context, owner, "manager"), locationIds: null },
    { person: STOCK_KEEPER, roleId: stockRole.id, locationIds: [marketHall.id] }
  ];
  for (const [index, { person, ...access }] of teammates.entries()) {
    const { userId } = await createDemoUser(context, person, Object.keys(people).length + index);
    const invitation = await inviteMember(context, owner, { ...access, userId });
    await answerInvitation(context, userId, invitation.id, true);
  }
  await inviteMember(context, owner, {
    userId: people.jobSeeker.userId,
    roleId: await getRoleId(context, owner, "cashier"),
    locationIds: [marketHall.id]
  });
  grocery.owner = await getActiveMember(context.pool, owner.business.id, owner.userId);
}
