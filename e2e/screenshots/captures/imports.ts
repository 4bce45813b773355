import { findButton, findText } from "../../support/device";
import { chooseImportFile } from "../../support/imports";

const CATALOGUE = [
  "Item name;SKU;Price;Cost;Quantity;Category",
  "Oat milk 1 L;DAI-201;1,95;1,10;24;Dairy",
  "Wildflower honey;PAN-202;6,40;3,20;12;Pantry",
  "Rye crackers;PAN-203;2,15;0,95;30;Pantry",
  "Olive oil 500 ml;PAN-204;8,90;5,10;18;Pantry",
  "Cheddar;DAI-106;5,25;;;Dairy",
  "Market flowers;PRO-205;variable;;;Produce"
].join("\n");

const productImport = { route: "ImportProducts", login: "Owner", path: "/products/import" };

export const captures = [
  { name: "import-contacts", route: "ImportContacts", login: "Owner", path: "/contacts/import" },
  {
    name: "import-columns",
    ...productImport,
    async prepare(page) {
      await chooseImportFile(page, CATALOGUE);
      await findButton(page, "Preview").waitFor();
    }
  },
  {
    // A member's new upload replaces their earlier one, so this capture uses another login.
    name: "import-preview",
    ...productImport,
    login: "Supplier",
    async prepare(page) {
      await chooseImportFile(page, CATALOGUE);
      await findButton(page, "Preview").click();
      await findText(page, "Wildflower honey").waitFor();
    }
  }
];
