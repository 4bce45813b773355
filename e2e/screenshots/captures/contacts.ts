import { findButton } from "../../support/device";

const contactList = { login: "Owner", path: "/contacts" };

function openCafe(page) {
  return findButton(page, /^Harbour Café/).click();
}

export const captures = [
  { name: "contact-list", route: "ContactList", ...contactList },
  { name: "contact-detail", route: "ContactDetail", ...contactList, prepare: openCafe },
  { name: "contact-new", route: "NewContact", login: "Owner", path: "/contacts/new" },
  {
    name: "contact-edit",
    route: "EditContact",
    ...contactList,
    async prepare(page) {
      await openCafe(page);
      await findButton(page, "Edit contact").click();
      await page.getByRole("checkbox", { name: "Trade" }).scrollIntoViewIfNeeded();
    }
  },
  {
    name: "contact-picker",
    route: "NewProduct",
    login: "Owner",
    path: "/products/new",
    prepare: page => findButton(page, /^Preferred supplier/).click()
  }
];
