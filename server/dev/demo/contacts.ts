import { randomUUID } from "node:crypto";
import type { ContactInput, ContactKind } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { editProduct } from "../../src/modules/catalog/catalog_service";
import type { Contact } from "../../src/modules/contacts/contact_schemas";
import { addContact } from "../../src/modules/contacts/contact_service";
import type { DemoBusiness } from "./businesses";
import type { DemoData } from "./demo_data";

type ContactRow = [
  name: string,
  kind: ContactKind,
  tags: string[],
  details?: Partial<ContactInput>
];

const GROCERY_CONTACTS: ContactRow[] = [
  [
    "Harbour Café",
    "customer",
    ["Trade", "Weekly order"],
    { address: "3 Welsh Back, Bristol BS1 4SB", taxNumber: "GB 987 6543 21" }
  ],
  ["Amara Bello", "customer", ["Regular"]],
  [
    "Ben Castellano",
    "customer",
    ["Regular", "Delivery"],
    { address: "22 Park Row, Bristol BS1 5LJ" }
  ],
  ["Little Acorns Nursery", "customer", ["Trade", "Delivery"]],
  ["Hana Kowalski", "customer", []],
  ["Mill Lane Bakery", "supplier", ["Bakery"], { address: "Unit 4, Mill Lane, Bristol BS3 4DG" }],
  ["Chew Valley Creamery", "supplier", ["Dairy"]],
  ["Orchard Row Growers", "supplier", ["Produce"]],
  ["Pedal Post Couriers", "partner", ["Delivery"]]
];

const DAIRY_CONTACTS: ContactRow[] = [
  ["Juniper Grocers", "customer", ["Trade"]],
  ["Mendip Feed Supplies", "supplier", []]
];

async function addContacts(
  context: ServerContext,
  business: DemoBusiness,
  rows: ContactRow[]
): Promise<Contact[]> {
  const contacts: Contact[] = [];
  for (const [name, kind, tags, details] of rows) {
    contacts.push(
      await addContact(context, business.owner, {
        id: randomUUID(),
        name,
        kind,
        tags,
        // Ofcom reserves this range for fiction.
        phone: `07700 900${101 + contacts.length * 37}`,
        email: `${name.split(" ")[0]?.toLowerCase()}@example.test`,
        address: "",
        taxNumber: "",
        ...details
      })
    );
  }
  return contacts;
}

/** Each grocery supplier becomes the preferred one for the category that it is tagged with. */
export async function createDemoContacts(context: ServerContext, demo: DemoData): Promise<void> {
  await addContacts(context, demo.dairy, DAIRY_CONTACTS);
  const contacts = await addContacts(context, demo.grocery, GROCERY_CONTACTS);
  for (const product of demo.groceryProducts) {
    const supplier = contacts.find(
      ({ kind, tags }) => kind === "supplier" && tags.includes(product.category)
    );
    if (!supplier) continue;
    await editProduct(context, demo.grocery.owner, product.id, {
      ...product,
      cost: null,
      photoIds: [],
      preferredSupplierId: supplier.id
    });
  }
}
