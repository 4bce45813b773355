import { randomUUID } from "node:crypto";
import { newDocumentInputSchema, type DeliveryStopInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addActiveMember } from "../../src/modules/businesses/business_service";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { addContact } from "../../src/modules/contacts/contact_service";
import {
  recordFailure,
  recordProof,
  startRun
} from "../../src/modules/delivery_runs/driving_service";
import { saveRun } from "../../src/modules/delivery_runs/planning_service";
import { addDocument } from "../../src/modules/documents/draft_service";
import { createIndustryBusiness } from "./industries";
import { createPastContext } from "./past_context";
import { createDemoUser } from "./people";
import { uploadPicture } from "./pictures";
import { createDemoProducts } from "./products";
import { drawCrate } from "./scenes";

const DRIVER = {
  name: "Tomasz Nowak",
  email: "tomasz@avoncouriers.test",
  headline: "Driver at Avon Couriers"
};

export async function createDemoDeliveryRuns(context: ServerContext): Promise<void> {
  const courier = await createIndustryBusiness(context, "logistics");
  const { owner, locationId } = courier;
  const businessId = owner.business.id;
  const products = await createDemoProducts(context, courier, [
    ["Same-day delivery", "Services", "delivery", "14.00", "0", "0.2", null],
    ["Archive box", "Packaging", "box", "2.40", "0.90", "0.2", "300"]
  ]);
  const { userId } = await createDemoUser(context, DRIVER, 3);
  await runInTransaction(context.pool, transaction =>
    addActiveMember(transaction, {
      businessId,
      userId,
      roleKind: "staff",
      locationIds: null,
      joinedAt: context.clock.getNow()
    })
  );
  const driver = await getActiveMember(context.pool, businessId, userId);
  let contactCount = 0;

  /** Creates a customer, with a sales order if `boxCount` is above 0. */
  async function createStop(
    name: string,
    address: string,
    boxCount: number,
    instructions = ""
  ): Promise<DeliveryStopInput> {
    const phone = `07700 900${400 + contactCount++}`;
    const { id: contactId } = await addContact(context, owner, {
      id: randomUUID(),
      kind: "customer",
      name,
      address,
      phone,
      email: "",
      taxNumber: "",
      tags: []
    });
    const salesOrderId = boxCount > 0 ? randomUUID() : null;
    if (salesOrderId) {
      const lines = products.map(({ id, name, price, taxRate, type }) => ({
        productId: id,
        description: name,
        qty: String(type === "good" ? boxCount : 1),
        unitPrice: price,
        taxRate
      }));
      const input = {
        id: salesOrderId,
        kind: "order",
        locationId,
        contactId,
        lines,
        shouldIssue: true
      };
      await addDocument(
        createPastContext(context, 2),
        owner,
        "sales",
        newDocumentInputSchema.parse(input)
      );
    }
    return { id: randomUUID(), salesOrderId, failedStopId: null, contactId, address, instructions };
  }

  async function planRun(
    runContext: ServerContext,
    { membershipId }: Member,
    stops: DeliveryStopInput[]
  ): Promise<string> {
    const runId = randomUUID();
    const date = toBusinessDate(owner.business, runContext.clock.getNow());
    await saveRun(runContext, owner, runId, {
      locationId,
      date,
      driverMembershipId: membershipId,
      stops
    });
    return runId;
  }

  const yesterday = createPastContext(context, 1);
  const pastStop = await createStop("Redcliffe Architects", "2 Guinea Street, Bristol BS1 6SX", 12);
  const pastRunId = await planRun(yesterday, driver, [pastStop]);
  await startRun(yesterday, driver, pastRunId);
  await recordProof(
    yesterday,
    driver,
    { runId: pastRunId, stopId: pastStop.id },
    { receiverName: "Jo Marsh", photoMediaId: null, note: "" }
  );

  const deliveredStop = await createStop("Harbour Café", "3 Welsh Back, Bristol BS1 4SB", 6);
  const failedStop = await createStop("Amara Bello", "41 Stackpool Road, Bristol BS3 1NG", 2);
  const runId = await planRun(context, owner, [
    deliveredStop,
    failedStop,
    await createStop(
      "Queen Square Legal",
      "18 Queen Square, Bristol BS1 4NH",
      20,
      "Ask for the post room."
    ),
    await createStop("Cotham Dental", "7 Cotham Hill, Bristol BS6 6LD", 0, "Collect two lab boxes.")
  ]);
  const photo = await uploadPicture(context, owner.userId, drawCrate("#E0702F", "#E8E1D5"));
  await startRun(context, owner, runId);
  await recordProof(
    context,
    owner,
    { runId, stopId: deliveredStop.id },
    { receiverName: "Sofia Marin", photoMediaId: photo.id, note: "Left behind the counter." }
  );
  await recordFailure(
    context,
    owner,
    { runId, stopId: failedStop.id },
    { reason: "nobodyIn", note: "Card left." }
  );

  await planRun(createPastContext(context, -1), driver, [
    await createStop("Easton Print Works", "90 Chelsea Road, Bristol BS5 6AU", 30),
    await createStop("St Werburghs School", "James Street, Bristol BS2 9US", 10)
  ]);
  await createStop("Temple Accountants", "5 Temple Way, Bristol BS2 0BY", 15);
}
