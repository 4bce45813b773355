import { randomUUID } from "node:crypto";
import type { Industry } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { setUpBusiness } from "../../src/modules/workspace/business_setup_service";
import { toDemoBusiness, UK_SETTINGS, type DemoBusiness } from "./businesses";
import { createDemoUser } from "./people";

/** Retail and manufacturing are the grocery and the dairy. */
export const INDUSTRY_DEMOS = {
  restaurants: {
    label: "Restaurant",
    name: "Luca Ferrante",
    email: "luca@olivetree.test",
    businessName: "The Olive Tree",
    location: { name: "Harbourside", address: "3 Wapping Road, Bristol BS1 4RH" }
  },
  hospitality: {
    label: "Hotel",
    name: "Grace Pemberton",
    email: "grace@cliftonhouse.test",
    businessName: "Clifton House Hotel",
    location: { name: "Sion Hill", address: "22 Sion Hill, Bristol BS8 4AZ" }
  },
  logistics: {
    label: "Courier",
    name: "Dev Malhotra",
    email: "dev@avoncouriers.test",
    businessName: "Avon Couriers",
    location: { name: "Feeder Road depot", address: "Unit 7, Feeder Road, Bristol BS2 0TG" }
  },
  property: {
    label: "Landlord",
    name: "Helen Ashby",
    email: "helen@ashbylets.test",
    businessName: "Ashby Lettings",
    location: { name: "Redland", address: "58 Chandos Road, Bristol BS6 6PF" }
  },
  construction: {
    label: "Builder",
    name: "Owen Prosser",
    email: "owen@prosserbuild.test",
    businessName: "Prosser & Daughter",
    location: { name: "The Yard", address: "Old Mill Yard, Bristol BS5 6QL" }
  },
  education: {
    label: "School",
    name: "Mei Tanaka",
    email: "mei@brightnotes.test",
    businessName: "Bright Notes Music",
    location: { name: "Park Row studio", address: "9 Park Row, Bristol BS1 5LJ" }
  },
  care: {
    label: "Care agency",
    name: "Ruth Adeyemi",
    email: "ruth@willowcare.test",
    businessName: "Willow Home Care",
    location: { name: "Bedminster", address: "101 North Street, Bristol BS3 1EZ" }
  }
} satisfies Partial<Record<Industry, object>>;

/** Creates the industry's demo owner and their business, with its default modules. */
export async function createIndustryBusiness(
  context: ServerContext,
  industry: keyof typeof INDUSTRY_DEMOS
): Promise<DemoBusiness> {
  const { name, email, businessName, location } = INDUSTRY_DEMOS[industry];
  const { userId } = await createDemoUser(
    context,
    { name, email, headline: `Owner of ${businessName}` },
    Object.keys(INDUSTRY_DEMOS).indexOf(industry)
  );
  const owner = await setUpBusiness(context, userId, {
    ...UK_SETTINGS,
    id: randomUUID(),
    name: businessName,
    industry,
    pricesIncludeTax: industry === "restaurants" || industry === "hospitality",
    location
  });
  return toDemoBusiness(owner);
}
