import type { ServerContext } from "../../src/context";
import { queryOptionalRow } from "../../src/db/query";
import { createDairy, createGrocery } from "./businesses";
import { createDemoContacts } from "./contacts";
import { createDemoStock } from "./stock";
import { createDemoTeam } from "./team";
import { createDemoFinances } from "./finances";
import { createDemoDocuments } from "./documents";
import { createDemoPurchases } from "./purchases";
import type { DemoData } from "./demo_data";
import { createDemoPeople } from "./people";
import { createDemoProducts, DAIRY_PRODUCTS, GROCERY_PRODUCTS } from "./products";
import { createDemoSales } from "./sales";
import { createDemoSocial } from "./social";
import { createDemoChat } from "./chat";
import { createDemoCalls } from "./calls";
import { createDemoHr } from "./hr";
import { createDemoJobs } from "./jobs";
import { createDemoCrm } from "./crm";
import { createDemoMarketplace } from "./marketplace";
import { createDemoProjects } from "./projects";
import { createDemoForms } from "./forms";
import { createDemoCalendar } from "./calendar";
import { createDemoIntegrations } from "./integrations";
import { createDemoSourcing } from "./sourcing";
import { createDemoWebsite } from "./website";
import { createDemoAgreements } from "./agreements";
import { createDemoBillsOfMaterials } from "./bills_of_materials";
import { createDemoProgressBilling } from "./progress_billing";
import { createDemoOpenOrders } from "./open_orders";
import { createDemoBookings } from "./bookings";
import { createDemoAttendanceRegisters } from "./attendance_registers";
import { createDemoDeliveryRuns } from "./delivery_runs";

/** Fills a database that has no users, through the services that the routes call. */
export async function loadDemoDataOnce(context: ServerContext): Promise<void> {
  if (await queryOptionalRow(context.pool, "SELECT 1 FROM users LIMIT 1")) return;

  const people = await createDemoPeople(context);
  const grocery = await createGrocery(context, people);
  const dairy = await createDairy(context, people);
  const demo: DemoData = {
    people,
    grocery,
    groceryProducts: await createDemoProducts(context, grocery, GROCERY_PRODUCTS),
    dairy,
    dairyProducts: await createDemoProducts(context, dairy, DAIRY_PRODUCTS)
  };

  await createDemoTeam(context, demo);
  await createDemoContacts(context, demo);
  await createDemoStock(context, demo);
  await createDemoSales(context, demo);
  await createDemoDocuments(context, demo);
  await createDemoPurchases(context, demo);
  await createDemoFinances(context, demo);
  await createDemoSocial(context, demo);
  await createDemoChat(context, demo);
  await createDemoCalls(context, demo);
  await createDemoHr(context, demo);
  await createDemoJobs(context, demo);
  await createDemoCrm(context, demo);
  await createDemoMarketplace(context, demo);
  await createDemoProjects(context, demo);
  await createDemoAgreements(context, demo);
  await createDemoForms(context, demo);
  await createDemoWebsite(context, demo);
  await createDemoCalendar(context, demo);
  await createDemoIntegrations(context, demo);
  await createDemoSourcing(context, demo);
  await createDemoBillsOfMaterials(context, demo);
  await createDemoProgressBilling(context);
  await createDemoOpenOrders(context);
  await createDemoBookings(context);
  await createDemoAttendanceRegisters(context);
  await createDemoDeliveryRuns(context);
}
