import { describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { exportFile, importFile, listRecords } from "../support/imports";

async function importContacts(content, settings = {}) {
  const business = await createTestBusiness();
  await importFile(business, "contacts", content, settings);
  return listRecords(business, "contacts");
}

function buildCard(version, ...lines) {
  return ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join("\n");
}

describe("importing contacts", () => {
  it("joins name columns and takes the first of several values in a cell", async () => {
    const content =
      "First Name,Last Name,E-mail 1 - Value,Labels\nAda,Byron,ada@example.test ::: a@example.test,VIP ::: * myContacts";
    expect(await importContacts(content)).toMatchObject([
      { name: "Ada Byron", email: "ada@example.test", tags: ["VIP"] }
    ]);
  });

  it("gives new contacts the chosen kind", async () => {
    expect(
      await importContacts("Name\nMill Lane Bakery", { contactKind: "supplier" })
    ).toMatchObject([{ kind: "supplier" }]);
  });

  it("keeps two people with one name and different addresses apart", async () => {
    expect(
      await importContacts("Name,Email\nSam Lee,one@example.test\nSam Lee,two@example.test")
    ).toHaveLength(2);
  });

  it("creates no duplicates when the same file is imported again", async () => {
    const business = await createTestBusiness();
    const content = "Name,Phone\nSam Lee,0117 496 0000\nAda Byron,";
    await importFile(business, "contacts", content);
    expect((await importFile(business, "contacts", content)).counts).toMatchObject({
      create: 0,
      unchanged: 2
    });
  });

  it("reads a vCard's name with an escaped comma, and its first phone", async () => {
    const card = buildCard(
      "3.0",
      "FN:Byron\\, Ada",
      "TEL;TYPE=CELL:555-0100",
      "TEL;TYPE=HOME:555-0101"
    );
    expect(await importContacts(card)).toMatchObject([{ name: "Byron, Ada", phone: "555-0100" }]);
  });

  it("decodes a quoted-printable name with a soft line break", async () => {
    const card = buildCard("2.1", "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Mu=C3=", "=B1oz");
    expect(await importContacts(card)).toMatchObject([{ name: "Muñoz" }]);
  });

  it("names a card without a name after its email address", async () => {
    expect(await importContacts(buildCard("2.1", "EMAIL;PREF:ada@example.test"))).toMatchObject([
      { name: "ada@example.test" }
    ]);
  });

  it("reads its own export back unchanged", async () => {
    const business = await createTestBusiness();
    await importFile(
      business,
      "contacts",
      'Name,Kind,Phone,Tags\nAda,supplier,+44 117 496 0000,"Local, Weekly"'
    );
    expect(
      (await importFile(business, "contacts", await exportFile(business, "contacts"))).counts
    ).toMatchObject({ unchanged: 1 });
  });
});
